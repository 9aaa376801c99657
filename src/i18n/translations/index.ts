import merge from 'deepmerge';

import authEn from './auth/en.json';
import authHi from './auth/hi.json';
import authMr from './auth/mr.json';
import collectionsEn from './collections/en.json';
import collectionsHi from './collections/hi.json';
import collectionsMr from './collections/mr.json';
import commonEn from './common/en.json';
import commonHi from './common/hi.json';
import commonMr from './common/mr.json';
import farmersEn from './farmers/en.json';
import farmersHi from './farmers/hi.json';
import farmersMr from './farmers/mr.json';
import settingsEn from './settings/en.json';
import settingsHi from './settings/hi.json';
import settingsMr from './settings/mr.json';
import syncEn from './sync/en.json';
import syncHi from './sync/hi.json';
import syncMr from './sync/mr.json';

type Intersection<Union> = (Union extends unknown ? (value: Union) => void : never) extends (
  value: infer Result,
) => void
  ? Result
  : never;

/** A deep merge, because each feature adds its own keys to `errors`, `fields` and `validation`. */
function mergeFeatures<Feature extends object>(features: Feature[]): Intersection<Feature> {
  return merge.all(features) as Intersection<Feature>;
}

export const translations = {
  en: mergeFeatures([authEn, collectionsEn, commonEn, farmersEn, settingsEn, syncEn]),
  hi: mergeFeatures([authHi, collectionsHi, commonHi, farmersHi, settingsHi, syncHi]),
  mr: mergeFeatures([authMr, collectionsMr, commonMr, farmersMr, settingsMr, syncMr]),
};
