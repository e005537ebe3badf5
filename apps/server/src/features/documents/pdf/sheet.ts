import PDFDocument from 'pdfkit';
import { create as encodeQr } from 'qrcode';
import { Download } from '../../../platform/commands';
import { fonts, inks, Typesetter, type Block } from './typesetter';

const A4 = { width: 595.28, height: 841.89 };
const MARGIN = 34;
const BOTTOM = A4.height - MARGIN - 14;
const GUTTER = 16;

export const LEFT = MARGIN;
export const WIDTH = A4.width - 2 * MARGIN;

/** One document among those in a file. It starts on a new page and counts its own pages. */
export interface Paper {
  /** At the foot of each page, so that a loose page finds its way back. */
  caption: string;
  draw(sheet: Sheet): void;
}

/** Something to set beside others. Those without a width share what is left. */
export interface Panel {
  width?: number;
  set(width: number): Block;
}

/** A4 pages that fill from the top. */
export class Sheet {
  readonly type: Typesetter;
  y = MARGIN;

  constructor(private readonly pdf: PDFKit.PDFDocument) {
    this.type = new Typesetter(pdf);
  }

  /** Turns the page unless this much is left on it, and says whether it did. */
  makeRoom(height: number): boolean {
    if (this.y + height <= BOTTOM) return false;
    this.turnPage();
    return true;
  }

  skip(height: number): void {
    this.y += height;
  }

  rule(ink: keyof typeof inks = 'rule', weight = 0.4, { x = LEFT, y = this.y, width = WIDTH } = {}): void {
    this.pdf
      .moveTo(x, y)
      .lineTo(x + width, y)
      .lineWidth(weight)
      .stroke(inks[ink]);
  }

  shade(height: number): void {
    this.pdf.rect(LEFT, this.y, WIDTH, height).fill(inks.tint);
  }

  /** Panels side by side, kept together on one page. */
  band(...given: (Panel | null | false)[]): void {
    const panels = given.flatMap((panel) => panel || []);
    const fixed = panels.reduce((sum, { width = 0 }) => sum + width, GUTTER * (panels.length - 1));
    const share = (WIDTH - fixed) / panels.filter(({ width }) => width === undefined).length;
    const blocks = panels.map(({ width = share, set }) => ({ width, ...set(width) }));
    const height = Math.max(...blocks.map((block) => block.height));
    this.makeRoom(height);
    let x = LEFT;
    for (const { width, draw } of blocks) {
      draw(x, this.y);
      x += width + GUTTER;
    }
    this.skip(height);
  }

  /** Drawn as shapes, so that it is sharp on any printer. Long text gives up redundancy for larger squares. */
  qrCode(text: string, side: number): Panel {
    const { modules } = encodeQr(text, { errorCorrectionLevel: text.length > 300 ? 'L' : 'M' });
    const draw = (x: number, y: number) => {
      this.pdf
        .save()
        .translate(x, y)
        .scale(side / modules.size);
      for (let row = 0; row < modules.size; row++) {
        const cells = modules.data.subarray(row * modules.size, (row + 1) * modules.size).join('');
        for (const dark of cells.matchAll(/1+/g)) this.pdf.rect(dark.index, row, dark[0].length, 1);
      }
      this.pdf.fill('black').restore();
    };
    return { width: side, set: () => ({ height: side, draw }) };
  }

  print({ caption, draw }: Paper): void {
    this.turnPage();
    draw(this);
    const { start, count } = this.pdf.bufferedPageRange();
    const small = { size: 7, ink: 'muted' } as const;
    for (let page = 0; page < count; page++) {
      this.pdf.switchToPage(start + page);
      this.type.set(caption, WIDTH - 80, small).draw(LEFT, BOTTOM + 8);
      this.type.set(`Page ${page + 1} of ${count}`, WIDTH, { ...small, align: 'right' }).draw(LEFT, BOTTOM + 8);
    }
    this.pdf.flushPages();
  }

  private turnPage(): void {
    this.pdf.addPage({ size: [A4.width, A4.height], margin: 0 });
    this.y = MARGIN;
  }
}

/** Each paper is written out before the next is asked for, so a long run takes no more memory than a short one. */
export function pdfOf(title: string, papers: Iterable<Paper> | AsyncIterable<Paper>): Download {
  async function* bytes() {
    const pdf = new PDFDocument({
      autoFirstPage: false,
      bufferPages: true,
      font: fonts.regular,
      pdfVersion: '1.5',
      lang: 'en-IN',
      info: { Title: title },
    });
    const sheet = new Sheet(pdf);
    for await (const paper of papers) {
      sheet.print(paper);
      for (let chunk = pdf.read(); chunk; chunk = pdf.read()) yield chunk;
    }
    pdf.end();
    yield* pdf;
  }
  return new Download(`${title}.pdf`, 'application/pdf', bytes());
}
