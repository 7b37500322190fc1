import { hasActivity, type UsageReport } from '@doorplate/core/usage';
import { View } from 'react-native';
import { useOrganisation } from '@/components/admin/organisation';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { formatRange } from '../format';
import { EXPLANATIONS, type Explanation, type Sum, type Topic } from './explanations';

function SumRow({ terms, sign, result }: Sum) {
  const term = ([value, meaning]: Sum['terms'][0], tone: 'ink' | 'accent-ink' = 'ink') => (
    <View className="flex-1 items-center gap-0.5">
      <Text variant="subheading" tone={tone}>
        {value}
      </Text>
      <Text variant="small" tone="quiet" className="text-center">
        {meaning}
      </Text>
    </View>
  );
  const between = (text: string) => (
    <Text variant="subheading" tone="quiet">
      {text}
    </Text>
  );
  return (
    <View accessible className="flex-row gap-1 rounded-input bg-raised px-2 py-3">
      {term(terms[0])}
      {between(sign)}
      {term(terms[1])}
      {result && between('=')}
      {result && term(result, 'accent-ink')}
    </View>
  );
}

function Sums({ heading, sums }: { heading: string; sums: Sum[] }) {
  if (sums.length === 0) return null;
  return (
    <View className="gap-2">
      <Text variant="small" tone="quiet">
        {heading}
      </Text>
      {sums.map((sum, index) => (
        <SumRow key={index} {...sum} />
      ))}
    </View>
  );
}

interface Props {
  topic: Topic;
  report: UsageReport;
  onClose: () => void;
}

export function ExplanationSheet({ topic, report, onClose }: Props) {
  const settings = useOrganisation();
  const explain = ({ totals }: UsageReport['previous']): Explanation =>
    EXPLANATIONS[topic](totals, settings);
  const { title, sums, notes } = explain(report);
  const { previous } = report;
  return (
    <Sheet title={title} onClose={onClose}>
      <Sums heading={formatRange(report)} sums={sums} />
      {notes.map((note) => (
        <Text key={note} className="leading-6">
          {note}
        </Text>
      ))}
      {hasActivity(previous.totals) && (
        <Sums
          heading={`The period before, ${formatRange(previous)}`}
          sums={explain(previous).sums}
        />
      )}
    </Sheet>
  );
}
