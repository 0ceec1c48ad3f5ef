// Text measured and wrapped with Roboto's widths, on both platforms.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';
import memoize from 'lodash/memoize';
import pickBy from 'lodash/pickBy';
import sumBy from 'lodash/sumBy';
import { PIXELS_PER_DP, type Handset } from '../handset';
import { isField, type Node, type Props } from '../tree';

const WEIGHT_NAMES: Record<number, string> = { 400: 'Regular', 500: 'Medium', 700: 'Bold' };
const USUAL_SIZE = 14;
const USUAL_LEADING = 1.33;
const HAIR = 0.01;
/** Up to and including a place where a line may break: spaces, a dash, or a hyphen or slash before no digit. */
const PIECE = /\n|[^ \n]*?(?: +|–(?!\u2060)|[-/](?![\d\u2060]))|[^ \n]+/g;

export type Face = ReturnType<typeof faceOf>;
export type Piece = { text: string; face: Face };
export type Line = { pieces: Piece[]; width: number; height: number };

const fontOf = memoize((weight: number) => {
  const name = `Roboto:style=${WEIGHT_NAMES[weight]}`;
  const file = execFileSync('fc-match', ['-f', '%{file}', name], { encoding: 'utf8' });
  if (!file.includes('Roboto')) throw new Error('The phone needs the Roboto fonts installed');
  return create(readFileSync(file)) as Font;
});

const emsOf = memoize(
  (text: string, { weight, isTabular }: Face) => {
    const font = fontOf(weight);
    return font.layout(text, { tnum: isTabular, liga: false }).advanceWidth / font.unitsPerEm;
  },
  (text, { weight, isTabular }) => `${weight} ${isTabular} ${text}`,
);

function widthOf({ text, face }: Piece) {
  const inked = text.replace(/[\u2060\n]/g, '');
  return emsOf(inked, face) * face.size + [...inked].length * face.spacing;
}

/** Spaces at the end take no room. */
function inkedWidthOf(pieces: Piece[]) {
  const last = pieces.at(-1);
  if (!last) return 0;
  return sumBy(pieces.slice(0, -1), widthOf) + widthOf({ ...last, text: last.text.trimEnd() });
}

function faceOf(props: Props, { os, fontScale }: Handset) {
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const size = (props.fontSize ?? USUAL_SIZE) * scale;
  const isAndroid = os === 'android';
  return {
    size: isAndroid ? Math.ceil(size * PIXELS_PER_DP) / PIXELS_PER_DP : size,
    weight: Number(props.fontWeight ?? 400),
    spacing: (props.letterSpacing ?? 0) * (isAndroid ? scale : 1),
    leading: props.lineHeight ? props.lineHeight * scale : size * USUAL_LEADING,
    isTabular: !!props.fontVariant?.includes('tabular-nums'),
    color: props.color as number | undefined,
    style: (props.fontStyle ?? 'normal') as string,
    decoration: (props.textDecorationLine ?? 'none') as string,
  };
}

function piecesOf(node: Node, handset: Handset, outer: Props = {}): Piece[] {
  const props = { ...outer, ...pickBy(node.props, value => value != null) };
  if (node.name !== 'RawText' && !isField(node)) {
    return node.children.flatMap(child => piecesOf(child, handset, props));
  }
  const face = faceOf(props, handset);
  const whole: string = props.text || (isField(node) ? ' ' : '');
  return (whole.match(PIECE) ?? []).map(text => ({ text, face }));
}

/** Pieces between which a line cannot break. */
function wordsOf(pieces: Piece[]) {
  const words: Piece[][] = [];
  for (const piece of pieces) {
    const word = words.at(-1);
    const isOpen = word && !/[ \n–/-]$/.test(word.at(-1)?.text ?? '');
    if (isOpen) word.push(piece);
    else words.push([piece]);
  }
  return words;
}

const lettersOf = (word: Piece[]) =>
  word.flatMap(({ text, face }) => [...text].map(letter => [{ text: letter, face }]));

export function setText(node: Node, room: number, handset: Handset) {
  const isOneLine = isField(node) && !node.props.multiline;
  const fits = (pieces: Piece[]) => isOneLine || inkedWidthOf(pieces) <= room + HAIR;
  const words = wordsOf(piecesOf(node, handset));
  const rows: Piece[][] = [[]];
  let isWrapped = false;
  for (const part of words.flatMap(word => (fits(word) ? [word] : lettersOf(word)))) {
    const row = rows.at(-1) ?? [];
    const isFull = row.length > 0 && !fits([...row, ...part]);
    if (isFull) rows.push([...part]);
    else row.push(...part);
    isWrapped ||= isFull;
    if (part.at(-1)?.text === '\n') rows.push([]);
  }
  const lines = rows.slice(0, node.props.numberOfLines || undefined).map((pieces): Line => ({
    pieces,
    width: inkedWidthOf(pieces),
    height: Math.max(0, ...pieces.map(({ face }) => face.leading)),
  }));
  return {
    lines,
    height: sumBy(lines, 'height'),
    isWrapped,
    isShortened: lines.length < rows.length,
    brokenWord: words
      .find(word => !fits(word))
      ?.map(({ text }) => text)
      .join(''),
  };
}
