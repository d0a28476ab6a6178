// Format 1 kept parts in saved-model files, in the search history and in cached answers. This moves them into the copy.
import type { ModelCopy } from '@contract/catalogue.contract';
import type { PartSummary } from '@contract/parts.contract';
import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';

import { deviceFiles } from '../../platform/files';
import { useRecentlyBrowsedStore } from '../../stores/catalogue.store';
import { useSearchHistoryStore } from '../../stores/searchHistory.store';
import { queryClient } from '../queryCache.service';
import { readCopyStatus, recordsIn, writeToCopy } from './copy.service';
import { recordAsSaved } from './savedModels.service';
import { MODELS_FOLDER } from './savedPictures.service';

const CATALOGUE_PATH = /^\/(manufacturers|models|parts|search)\b/;

interface ModelFile {
    model: ModelCopy;
    savedAt: number;
    sizeBytes: number;
}

const pathOf = (modelId: string): string => `${MODELS_FOLDER}/${modelId}/model.json`;

async function readModelFiles(): Promise<ModelFile[]> {
    // A browser on plain HTTP has no file storage, and so nothing saved.
    const ids = await deviceFiles.list(MODELS_FOLDER).catch(() => []);
    const texts = await Promise.all(ids.map((id) => deviceFiles.readText(pathOf(id))));
    const parsed = texts.map((text) => attempt((): ModelFile => JSON.parse(text ?? '')));
    return parsed.filter((file): file is ModelFile => !isError(file));
}

export async function movePartsToCopy(): Promise<void> {
    const history = useSearchHistoryStore.getState();
    const { parts: recentParts } = history as { parts?: PartSummary[] };
    const cached = queryClient.getQueryCache().getAll();
    const files = await readModelFiles();

    const sources = [
        { data: [recentParts, useRecentlyBrowsedStore.getState().models], askedAt: 0 },
        ...cached.map(({ state }) => ({ data: state.data, askedAt: state.dataUpdatedAt })),
        ...files.map(({ model, savedAt }) => ({ data: model, askedAt: savedAt }))
    ];
    for (const { data, askedAt } of sortBy(sources, 'askedAt')) {
        const records = recordsIn(data);
        if (Object.values(records).flat().length > 0) await writeToCopy(records, askedAt);
    }
    if (files.length > 0 && !(await readCopyStatus()).isDurable) throw new Error('Another tab has the catalogue');

    for (const { model, sizeBytes, savedAt } of files) {
        await recordAsSaved(model, sizeBytes, savedAt);
        await deviceFiles.remove(pathOf(model.id));
    }
    if (recentParts) {
        const upgraded = { ...history, partIds: recentParts.map(({ id }) => id) };
        useSearchHistoryStore.setState(omit(upgraded, 'parts') as typeof history, true);
    }
    queryClient.removeQueries({ predicate: ({ queryKey }) => CATALOGUE_PATH.test(String(queryKey[1])) });
}
