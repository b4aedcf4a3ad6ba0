import type { ReactNode } from 'react';

import { useLatestNote } from '@/hooks/useHistory';
import type { Holding } from '@/types/book';
import type { NoteText } from '@/types/records';
import { FactCard } from '@/ui/shared/components/FactCard';
import { TextFact } from '@/ui/shared/components/TextFact';

export function NoteCard({ title, note }: { title: string; note: NoteText }): ReactNode {
  return (
    <FactCard title={title}>
      <TextFact label="Thesis" text={note.thesis} />
      <TextFact label="Invalidation" text={note.invalidation} />
    </FactCard>
  );
}

export function LatestNoteCard({ holding }: { holding: Holding }): ReactNode {
  const note = useLatestNote(holding);
  return note && <NoteCard title="Notes from your last buy" note={note} />;
}
