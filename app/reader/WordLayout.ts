import { findWordAt, getEdgeFrames, type Point, type WordFrame } from '@/domain/wordFrames';
import type { TextRange } from '@/types/text';

/** Collects a paragraph's word rectangles outside React state, so that layout renders nothing. */
export class WordLayout {
  private readonly frames: (WordFrame | undefined)[] = [];

  setFrame(wordIndex: number, frame: WordFrame): void {
    this.frames[wordIndex] = frame;
  }

  findWordAt(point: Point): TextRange | undefined {
    return findWordAt(this.listFrames(), point);
  }

  /** Returns the first word whose centre is below `y`. */
  findWordBelow(y: number): TextRange | undefined {
    return this.listFrames().find((frame) => frame.y + frame.height / 2 > y)?.word;
  }

  getEdgeFrames(range: TextRange): ReturnType<typeof getEdgeFrames> {
    return getEdgeFrames(this.listFrames(), range);
  }

  private listFrames(): WordFrame[] {
    return this.frames.filter((frame) => frame !== undefined);
  }
}
