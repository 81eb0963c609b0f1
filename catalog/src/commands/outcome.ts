/** What a command has to say, and whether it succeeded. Empty paragraphs are not printed. */
export interface Outcome {
  isSound: boolean;
  paragraphs: string[];
}
