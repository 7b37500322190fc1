import { useMutation } from '@tanstack/react-query';
import { Question } from '@/components/ui/question';

interface Props {
  message: string;
  confirmLabel: string;
  remove: () => Promise<unknown>;
  onDone: () => void;
  onCancel: () => void;
}

/** Asks, removes, and shows why if that failed. */
export function Removal({ remove, onDone, ...question }: Props) {
  const { mutate, isPending, error } = useMutation({ mutationFn: remove, onSuccess: onDone });
  return <Question busy={isPending} error={error} onConfirm={mutate} {...question} />;
}
