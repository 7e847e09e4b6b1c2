import { Fragment, type ReactNode } from 'react';
import { Text } from 'react-native';

import { createStylesHook } from '@/context/theme';
import { findHighlightRanges } from '@/domain/search/highlight';

interface HighlightedTextProps {
  text: string;
  query: string;
}

/** `text` with the matches of `query` marked. Render it inside an `AppText`, which sets its style. */
export function HighlightedText({ text, query }: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  const ranges = findHighlightRanges(text, query);
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Text style={styles.match}>{text.slice(start, end)}</Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  match: {
    color: palette.colorScheme === 'dark' ? palette.feast : palette.text,
    backgroundColor: palette.feastBackground,
  },
}));
