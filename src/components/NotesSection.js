import { Card } from './Card';
import { Section } from './Section';
import { Text } from './Text';

/** Shows `text` in a card under `title`, or nothing if `text` is empty. */
export function NotesSection({ title, text }) {
  return text ? (
    <Section title={title}>
      <Card>
        <Text selectable>{text}</Text>
      </Card>
    </Section>
  ) : null;
}
