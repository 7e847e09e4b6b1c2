import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { usePalette } from '@/context/theme';
import type { WidgetEntry } from '@/domain/widgets/widget-entry';
import type { WidgetKind } from '@/domain/widgets/widget-kinds';
import { t } from '@/locales/i18n';
import { adaptCalendarColor, type Palette, PALETTES } from '@/styles/palettes';
import { buildCrossSvg, buildWatermarkSvg } from '@/widgets/cross-svg';
import { WIDGET_METRICS, type WidgetFrame } from '@/widgets/frame';
import { buildWidgetLayout } from '@/widgets/layouts';
import { describeNode, type WidgetNode } from '@/widgets/nodes';

/** Widgets are light or dark; they have no feast palettes. */
function useWidgetPalette(): Palette {
  return PALETTES[usePalette().colorScheme];
}

function PreviewNode({ node, scale }: { node: WidgetNode; scale: number }): ReactNode {
  const palette = useWidgetPalette();
  const { crossSize, barWidth, barHeight, rowGap } = WIDGET_METRICS;
  switch (node.type) {
    case 'text':
      return (
        <Text
          numberOfLines={node.maxLines}
          maxFontSizeMultiplier={1}
          style={{
            color: palette[node.color],
            fontFamily: node.fontFamily,
            fontSize: node.fontSize * scale,
            lineHeight: node.lineHeight * scale,
          }}
        >
          {node.text}
        </Text>
      );
    case 'cross':
      return (
        <SvgXml
          xml={buildCrossSvg(palette[node.color])}
          width={crossSize * scale}
          height={crossSize * scale}
        />
      );
    case 'bar':
      return (
        <View
          style={{
            width: barWidth * scale,
            height: barHeight * scale,
            borderRadius: barWidth * scale,
            backgroundColor: adaptCalendarColor(node.calendarColor, palette),
          }}
        />
      );
    default:
      return (
        <View style={[styles[node.type], { flex: node.flex, columnGap: rowGap * scale }]}>
          {node.children.map((child, index) => (
            <PreviewNode key={index} node={child} scale={scale} />
          ))}
        </View>
      );
  }
}

interface WidgetPreviewProps {
  kind: WidgetKind;
  entry: WidgetEntry | null;
  frame: WidgetFrame;
}

/** A home screen widget, drawn from the layout that Android renders. */
export function WidgetPreview({ kind, entry, frame }: WidgetPreviewProps): ReactNode {
  const palette = useWidgetPalette();
  const { background, watermark, content } = buildWidgetLayout(kind, entry, frame);
  const { width, height, scale } = frame;
  return (
    <View
      accessible
      role="img"
      aria-label={t('widgets.help.preview', {
        name: t(`widgets.kinds.${kind}.name`),
        content: describeNode(content),
      })}
      style={{
        width,
        height,
        overflow: 'hidden',
        padding: WIDGET_METRICS.padding * scale,
        borderRadius: WIDGET_METRICS.cornerRadius * scale,
        backgroundColor: palette[background],
      }}
    >
      {watermark && (
        <View style={StyleSheet.absoluteFill}>
          <SvgXml xml={buildWatermarkSvg(palette[watermark], frame)} />
        </View>
      )}
      <PreviewNode node={content} scale={scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { alignSelf: 'stretch', justifyContent: 'center' },
});
