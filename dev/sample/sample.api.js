import { listProfiles } from '../../src/db/profileRepository';
import { ALL_TAGS, baseApi, createTransactionQueryFn } from '../../src/store/baseApi';
import { crowdedCabinet } from './crowdedCabinet';
import { generateRecords } from './generateRecords';
import { household } from './household';
import { insertRecords } from './insertRecords';

const SAMPLES = { household, crowded: crowdedCabinet };
const SAMPLE_SEED = 7;

async function insertSample({ database, now }, sampleName) {
  const profiles = await listProfiles(database);
  if (profiles.length > 0) {
    return false;
  }
  await insertRecords(database, generateRecords(SAMPLES[sampleName], { now, seed: SAMPLE_SEED }));
  return true;
}

const sampleApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    loadSample: build.mutation({
      queryFn: createTransactionQueryFn(insertSample),
      invalidatesTags: ALL_TAGS,
    }),
  }),
});

/** Resolves with false, and writes nothing, when the database already has a profile. */
export function loadSample(store, sampleName) {
  return store.dispatch(sampleApi.endpoints.loadSample.initiate(sampleName)).unwrap();
}
