// The library evaluates these elements outside React, where the React Compiler's hooks would throw.
'use no memo';

import type { ReactElement } from 'react';
import {
  type ClickActionProps,
  FlexWidget,
  type HexColor,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { adaptCalendarColor, type Palette, PALETTES } from '@/styles/palettes';
import { FONTS } from '@/styles/tokens';

import { buildCrossSvg, buildWatermarkSvg } from './cross-svg';
import { WIDGET_METRICS, type WidgetFrame } from './frame';
import {
  describeNode,
  type StackNode,
  type TextNode,
  type WidgetLayout,
  type WidgetNode,
} from './nodes';

interface NodeProps<Node> {
  node: Node;
  parentType: StackNode['type'];
  palette: Palette;
  scale: number;
}

/** Ascent plus descent in each font's `hhea` table, as a fraction of the font size. */
const FONT_HEIGHTS = { [FONTS.medium]: 1.2, [FONTS.semibold]: 1.2, [FONTS.serifSemibold]: 1.485 };
const FILL = { width: 'match_parent', height: 'match_parent' } as const;

function getClickProps(content: StackNode, link: string | undefined): ClickActionProps {
  const accessibilityLabel = describeNode(content);
  return link
    ? { accessibilityLabel, clickAction: 'OPEN_URI', clickActionData: { uri: link } }
    : { accessibilityLabel, clickAction: 'OPEN_APP' };
}

function AndroidText({ node, palette, scale }: NodeProps<TextNode>): ReactElement {
  const fontSize = node.fontSize * scale;
  const lineHeight = node.lineHeight * scale;
  return (
    <TextWidget
      text={node.text}
      maxLines={node.maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{
        color: palette[node.color] as HexColor,
        fontFamily: node.fontFamily,
        fontSize,
        lineHeight,
        // TextView applies `lineHeight` only between lines, not above the first or below the last.
        marginVertical: (lineHeight - fontSize * FONT_HEIGHTS[node.fontFamily]) / 2,
      }}
    />
  );
}

function AndroidStack({ node, parentType, palette, scale }: NodeProps<StackNode>): ReactElement {
  const mainAxisSize = node.flex ? 0 : 'wrap_content';
  return (
    <FlexWidget
      {...(node.link && getClickProps(node, node.link))}
      style={{
        ...FILL,
        ...(parentType === 'row' ? { width: mainAxisSize } : { height: mainAxisSize }),
        ...(node.type === 'row'
          ? { alignItems: 'center', flexGap: WIDGET_METRICS.rowGap * scale }
          : { justifyContent: 'center' }),
        flex: node.flex,
        flexDirection: node.type,
      }}
    >
      {node.children.map((child, index) => (
        <AndroidNode
          key={index}
          node={child}
          parentType={node.type}
          palette={palette}
          scale={scale}
        />
      ))}
    </FlexWidget>
  );
}

function AndroidNode({ node, ...props }: NodeProps<WidgetNode>): ReactElement {
  const { palette, scale } = props;
  switch (node.type) {
    case 'text':
      return <AndroidText node={node} {...props} />;
    case 'cross': {
      const size = WIDGET_METRICS.crossSize * scale;
      return (
        <SvgWidget svg={buildCrossSvg(palette[node.color])} style={{ width: size, height: size }} />
      );
    }
    case 'bar': {
      const width = WIDGET_METRICS.barWidth * scale;
      const height = WIDGET_METRICS.barHeight * scale;
      const backgroundColor = adaptCalendarColor(node.calendarColor, palette) as HexColor;
      return <FlexWidget style={{ width, height, borderRadius: width / 2, backgroundColor }} />;
    }
    default:
      return <AndroidStack node={node} {...props} />;
  }
}

/** Renders both colour schemes; the launcher switches between them without running the app. */
export function renderAndroidWidget(
  { background, watermark, link, content }: WidgetLayout,
  frame: WidgetFrame,
): WidgetRepresentation {
  const { scale } = frame;
  const renderPalette = (palette: Palette): ReactElement => (
    <OverlapWidget
      {...getClickProps(content, link)}
      style={{
        ...FILL,
        overflow: 'hidden',
        borderRadius: WIDGET_METRICS.cornerRadius * scale,
        backgroundColor: palette[background] as HexColor,
      }}
    >
      {watermark && <SvgWidget svg={buildWatermarkSvg(palette[watermark], frame)} style={FILL} />}
      <FlexWidget style={{ ...FILL, padding: WIDGET_METRICS.padding * scale }}>
        <AndroidStack node={content} parentType="column" palette={palette} scale={scale} />
      </FlexWidget>
    </OverlapWidget>
  );
  return { light: renderPalette(PALETTES.light), dark: renderPalette(PALETTES.dark) };
}
