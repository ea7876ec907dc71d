import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useAttentionItems } from '@/hooks/dashboard/useAttentionItems';

export function NeedsAttention() {
  const items = useAttentionItems();
  if (items.length === 0) return null;
  return (
    <Section title="Needs attention">
      <ListCard>
        {items.map(({ key, ...row }) => (
          <ListRow key={key} {...row} />
        ))}
      </ListCard>
    </Section>
  );
}
