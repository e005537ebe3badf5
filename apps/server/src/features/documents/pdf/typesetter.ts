import { createRequire } from 'node:module';

const fontFile = (weight: string) =>
  createRequire(import.meta.url).resolve(
    `@expo-google-fonts/noto-sans-devanagari/${weight}/NotoSansDevanagari_${weight}.ttf`,
  );

/** One family holds Latin, Devanagari, ₹ and tabular figures. */
export const fonts = { regular: fontFile('400Regular'), bold: fontFile('600SemiBold') };

/** Dark enough for a laser printer, and no large fills. */
export const inks = { text: '#14201B', muted: '#52615A', brand: '#00563B', rule: '#B9C4BE', tint: '#EFF2F0' };

export interface Style {
  size?: number;
  bold?: boolean;
  ink?: keyof typeof inks;
}

export type Align = 'left' | 'right';

/** A paragraph. Empty ones are dropped, so that optional facts need no branches. */
export type Words = string | (Style & { text: string }) | null | undefined | false;

/** Paragraphs broken into lines, so that their height is known before they are drawn. */
export interface Block {
  height: number;
  draw(x: number, y: number): void;
}

export const BODY_SIZE = 8.5;
const LEADING = 1.36;

// The shaper takes a word's script from its first letter, so "500gचाय" must be set in two parts.
const DEVANAGARI_RUN = /([\u0900-\u097f][\u0900-\u097f\u200c\u200d ]*)/;

const graphemes = new Intl.Segmenter('hi');

const paragraphsOf = (content: Words | Words[], base: Style) =>
  [content]
    .flat()
    .flatMap((words) => (words ? { ...base, ...(typeof words === 'string' ? { text: words } : words) } : []));

export class Typesetter {
  constructor(private readonly pdf: PDFKit.PDFDocument) {
    for (const [name, file] of Object.entries(fonts)) pdf.registerFont(name, file);
  }

  /** The width that the content takes when no line is broken. */
  widthOf(content: Words | Words[], base: Style = {}): number {
    return Math.max(0, ...paragraphsOf(content, base).map((style) => this.use(style).measure(style.text)));
  }

  set(content: Words | Words[], width: number, { align = 'left', ...base }: Style & { align?: Align } = {}): Block {
    let height = 0;
    const lines = paragraphsOf(content, base).flatMap((style) =>
      this.use(style)
        .breakLines(style.text, width)
        .map((text) => {
          const size = style.size ?? BODY_SIZE;
          const baseline = height + size;
          height += size * LEADING;
          return { text, style, baseline };
        }),
    );
    const draw = (x: number, y: number) => {
      for (const { text, style, baseline } of lines) {
        this.use(style).pdf.fillColor(inks[style.ink ?? 'text']);
        this.drawLine(text, align === 'right' ? x + width - this.measure(text) : x, y + baseline);
      }
    };
    return { height, draw };
  }

  private use({ bold, size = BODY_SIZE }: Style): this {
    this.pdf.font(bold ? 'bold' : 'regular').fontSize(size);
    return this;
  }

  private measure(text: string): number {
    return text.split(DEVANAGARI_RUN).reduce((width, run) => width + this.pdf.widthOfString(run), 0);
  }

  private breakLines(text: string, width: number): string[] {
    const fits = (line: string) => this.measure(line.trimEnd()) <= width + 0.01;
    const flat = text.replace(/\s+/g, ' ');
    if (fits(flat)) return [flat];
    const pieces = flat
      .split(/(?<= )/)
      .flatMap((word) => (fits(word) ? word : Array.from(graphemes.segment(word), ({ segment }) => segment)));
    const lines: string[] = [];
    let line = '';
    for (const piece of pieces) {
      if (line && !fits(line + piece)) {
        lines.push(line.trimEnd());
        line = '';
      }
      line += piece;
    }
    return [...lines, line];
  }

  private drawLine(text: string, left: number, baseline: number): void {
    let x = left;
    text.split(DEVANAGARI_RUN).forEach((run, index) => {
      if (!run) return;
      // Shaping reorders Devanagari, so the typed order is kept beside it for copying and searching.
      const isShaped = index % 2 === 1;
      if (isShaped) this.pdf.markContent('Span', { actual: run });
      this.pdf.text(run, x, baseline, { lineBreak: false, baseline: 'alphabetic' });
      if (isShaped) this.pdf.endMarkedContent();
      x += this.pdf.widthOfString(run);
    });
  }
}
