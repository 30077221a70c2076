import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { useDatabase } from '@/context/DatabaseContext';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { createCommandContext } from '@/database/commandContext';
import type { Command, TableName } from '@/types/database';

export type CommandMutation<Input, Result = void> = UseMutationResult<Result, Error, Input>;

interface CommandOptions<Input, Result> {
  /** The tables that the command writes. Only queries that read one of them are refreshed. */
  tables: readonly TableName[];
  /** Runs after the commit, even if the calling screen has unmounted. */
  onSuccess?: (result: Result, input: Input) => void;
  /** Pass false when the calling screen shows the failure itself. */
  showsErrorToast?: boolean;
}

/** Wraps `command` as a mutation that reports a failure and settles after the queries refresh. */
export function useCommand<Input, Result>(
  command: Command<Input, Result>,
  { tables, onSuccess, showsErrorToast = true }: CommandOptions<Input, Result>,
): CommandMutation<Input, Result> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { getNow, getRandom } = useServices();
  const { showToast } = useToast();

  return useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn: (input) => command(createCommandContext(database, getNow(), getRandom), input),
    onSuccess,
    onError: (error) => {
      console.error(`Command ${command.name} failed`, error);
      if (showsErrorToast) showToast({ message: COMMON_STRINGS.writeFailed, isError: true });
    },
    onSettled: () =>
      queryClient.invalidateQueries({
        predicate: (query) => tables.some((table) => query.meta?.tables.includes(table)),
      }),
  });
}
