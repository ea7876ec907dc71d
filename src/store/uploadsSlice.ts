import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Upload } from '@/domain/media/uploads';

interface UploadProgress {
  mediaId: string;
  pct: number;
}

export const uploadsAdapter = createEntityAdapter({
  selectId: ({ mediaId }: Upload) => mediaId,
  sortComparer: (left, right) => left.queuedAtMs - right.queuedAtMs,
});

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: uploadsAdapter.getInitialState<{ progress: UploadProgress | null }>({
    progress: null,
  }),
  reducers: {
    uploadsStored: uploadsAdapter.setMany,
    uploadRemoved: uploadsAdapter.removeOne,
    uploadProgressed(state, { payload }: PayloadAction<UploadProgress | null>) {
      state.progress = payload;
    },
  },
});

export const { uploadsStored, uploadRemoved, uploadProgressed } = uploadsSlice.actions;
