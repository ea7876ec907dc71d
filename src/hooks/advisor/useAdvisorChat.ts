import { usePaywallOnError } from '@/hooks/online/usePaywallOnError';
import { useRequireWriteAccess } from '@/hooks/subscription/useWriteAccess';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAskAdvisorMutation } from '@/lib/api/advisor';
import { describeRequestError, getResponseStatus } from '@/lib/api/errors';
import { usePortfolioSummary } from './usePortfolioSummary';

export interface AdvisorChat {
  /** The question that is being answered, or whose request failed. */
  pendingQuestion: string | undefined;
  errorMessage: string | null;
  isAsking: boolean;
  /** Returns false if the paywall opened instead. */
  askQuestion: (text: string) => boolean;
}

function describeAdvisorError(error: unknown): string {
  switch (getResponseStatus(error)) {
    case 402:
      return 'Subscribe to ask the advisor.';
    case 429:
      return 'You’ve used all of today’s questions.';
    case 503:
      return 'The advisor can’t answer right now. This didn’t use up a question.';
    default:
      return describeRequestError(error);
  }
}

export function useAdvisorChat(): AdvisorChat {
  const portfolioSummary = usePortfolioSummary();
  const requireWriteAccess = useRequireWriteAccess();
  const { isRunning, runAction } = useAsyncAction(describeAdvisorError);
  const [askAdvisor, { originalArgs, error, isSuccess }] = useAskAdvisorMutation();
  usePaywallOnError(error);

  function askQuestion(text: string): boolean {
    if (!requireWriteAccess()) return false;
    void runAction(() => askAdvisor({ text, portfolioSummary }));
    return true;
  }

  return {
    pendingQuestion: isSuccess ? undefined : originalArgs?.text,
    errorMessage: error ? describeAdvisorError(error) : null,
    isAsking: isRunning,
    askQuestion,
  };
}
