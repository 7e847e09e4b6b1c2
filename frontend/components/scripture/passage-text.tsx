import type { ReactNode } from 'react';
import { View } from 'react-native';

import { loadPassage } from '@/content/scripture';
import type { Reference } from '@/domain/scripture/references';
import { useSetting } from '@/hooks/use-setting';

import { PassageParagraph } from './passage-paragraph';

/** The verses of `references` in the chosen translation and size. It renders them all at once. */
export function PassageText({ references }: { references: readonly Reference[] }): ReactNode {
  const [translation] = useSetting('translation');
  return (
    <View>
      {loadPassage(references, translation).map((paragraph, index) => (
        <PassageParagraph key={index} paragraph={paragraph} />
      ))}
    </View>
  );
}
