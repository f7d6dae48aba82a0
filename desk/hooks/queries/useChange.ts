import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { refreshOrders } from "@/services/refreshOrders";

export function useChange<Answer, Input = void>(
  mutationFn: (input: Input) => Promise<Answer>,
  onDone?: (answer: Answer) => unknown,
): UseMutationResult<Answer, Error, Input> {
  return useMutation({
    mutationFn,
    onSuccess: async (answer) => {
      await refreshOrders();
      await onDone?.(answer);
    },
    onError: () => void refreshOrders(),
  });
}
