import { NOTE_LENGTH } from '@/constants/limits';
import { done, refused, type Outcome } from '@/types/outcome';
import type { NoteText } from '@/types/records';

export type NoteProblems = Partial<Record<keyof NoteText, string>>;

function problemWith(text: string): string | undefined {
  const { min, max } = NOTE_LENGTH;
  // A code point is at most two units, so a huge paste is refused without being counted.
  const length = text.length > max * 2 ? Infinity : Array.from(text).length;
  if (length < min) return `Write at least ${min} characters.`;
  return length > max ? `Too long: ${max} characters at most.` : undefined;
}

export function checkedNotes(typed: NoteText): Outcome<NoteText, NoteProblems> {
  const notes = { thesis: typed.thesis.trim(), invalidation: typed.invalidation.trim() };
  const problems = {
    thesis: problemWith(notes.thesis),
    invalidation: problemWith(notes.invalidation),
  };
  return problems.thesis || problems.invalidation ? refused(problems) : done(notes);
}
