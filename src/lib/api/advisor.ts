import { serverApi } from './serverApi';
import type { AdvisorMessage, AdvisorUsage, Schemas } from './types';

const ANSWER_TIMEOUT_MS = 60_000;

const advisorApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    fetchAdvisorMessages: build.query<AdvisorMessage[], void>({
      query: () => ({ url: '/advisor/messages' }),
      providesTags: ['AdvisorMessages'],
    }),
    fetchAdvisorUsage: build.query<AdvisorUsage, void>({
      query: () => ({ url: '/advisor/usage' }),
      providesTags: ['AdvisorUsage'],
    }),
    askAdvisor: build.mutation<Schemas['AdvisorExchange'], Schemas['AdvisorQuestion']>({
      query: (data) => ({ method: 'POST', url: '/advisor', data, timeout: ANSWER_TIMEOUT_MS }),
      invalidatesTags: ['AdvisorMessages', 'AdvisorUsage'],
      // Shows the answer without waiting for the history to be fetched again.
      async onQueryStarted(_question, { dispatch, queryFulfilled }) {
        const response = await queryFulfilled.catch(() => null);
        if (!response) return;
        const { question, answer } = response.data;
        dispatch(
          advisorApi.util.updateQueryData('fetchAdvisorMessages', undefined, (messages) => {
            if (!messages.some(({ id }) => id === answer.id)) messages.push(question, answer);
          }),
        );
      },
    }),
  }),
});

export const { useAskAdvisorMutation, useFetchAdvisorMessagesQuery, useFetchAdvisorUsageQuery } =
  advisorApi;
