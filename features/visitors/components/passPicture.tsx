import { useResident, type Visitor } from '@concierge/client';
import { fontFamilies } from '@concierge/theme';
import type { Ref } from 'react';
import { Platform } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { G, Rect, Text } from 'react-native-svg';
import { fitLine } from '../fitLine';
import { useVisitorWords } from '../useVisitorWords';

// A pass is 29 modules wide, and readers need 4 blank ones around it.
const modules = 29 + 2 * 4;
const width = 281;
const lineHeight = 17;

/** Whole points a module keep the code sharp. On the smallest phones fewer leave room for the button. */
export function pictureSize(isShortScreen: boolean) {
  const codeSide = modules * (isShortScreen ? 5 : 7);
  return { codeSide, width, height: codeSide + 4 * lineHeight + 6 };
}

function Line({ text, y, strong }: { text: string; y: number; strong?: boolean }) {
  const fitted = fitLine(text, width - 20, strong ? 16 : 12);
  const family = strong ? fontFamilies.semibold : fontFamilies.regular;
  return (
    <Text
      x={width / 2}
      y={y}
      textAnchor="middle"
      fill="black"
      fontSize={fitted.fontSize}
      // A browser makes the shared picture without the page's fonts.
      fontFamily={Platform.select({ web: `${family}, sans-serif`, default: family })}
    >
      {fitted.text}
    </Text>
  );
}

interface PassPictureProps {
  ref: Ref<Svg>;
  visitor: Visitor;
  code: string;
  area: string;
  size: ReturnType<typeof pictureSize>;
}

/** What the guest gets, black on white in either theme: the code, and for whom, where and when it works. */
export function PassPicture({ ref, visitor, code, area, size: { codeSide, height } }: PassPictureProps) {
  const { t, startOf, endOf } = useVisitorWords();
  const { condominium } = useResident();
  const lines = [
    visitor.name,
    condominium.name,
    [...new Set([startOf(visitor, { short: true }), endOf(visitor, { short: true })])].join(' – '),
    `${area} · ${t(visitor.recurring ? 'qr.daily' : 'qr.once')}`,
  ];
  return (
    <Svg ref={ref} width={width} height={height}>
      <Rect width={width} height={height} fill="white" />
      <G transform={`translate(${(width - codeSide) / 2} 0)`}>
        <QRCode value={code} size={codeSide} quietZone={(4 * codeSide) / 29} />
      </G>
      {lines.map((text, index) => (
        <Line key={index} text={text} y={codeSide + 10 + index * lineHeight} strong={index === 0} />
      ))}
    </Svg>
  );
}
