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
import deductionsEn from './deductions/en.json';
import deductionsHi from './deductions/hi.json';
import deductionsMr from './deductions/mr.json';
import exportsEn from './exports/en.json';
import exportsHi from './exports/hi.json';
import exportsMr from './exports/mr.json';
import farmerImportEn from './farmerImport/en.json';
import farmerImportHi from './farmerImport/hi.json';
import farmerImportMr from './farmerImport/mr.json';
import farmersEn from './farmers/en.json';
import farmersHi from './farmers/hi.json';
import farmersMr from './farmers/mr.json';
import farmsEn from './farms/en.json';
import farmsHi from './farms/hi.json';
import farmsMr from './farms/mr.json';
import mapsEn from './maps/en.json';
import mapsHi from './maps/hi.json';
import mapsMr from './maps/mr.json';
import membersEn from './members/en.json';
import membersHi from './members/hi.json';
import membersMr from './members/mr.json';
import observationsEn from './observations/en.json';
import observationsHi from './observations/hi.json';
import observationsMr from './observations/mr.json';
import paymentsEn from './payments/en.json';
import paymentsHi from './payments/hi.json';
import paymentsMr from './payments/mr.json';
import recoveryEn from './recovery/en.json';
import recoveryHi from './recovery/hi.json';
import recoveryMr from './recovery/mr.json';
import reportsEn from './reports/en.json';
import reportsHi from './reports/hi.json';
import reportsMr from './reports/mr.json';
import reviewEn from './review/en.json';
import reviewHi from './review/hi.json';
import reviewMr from './review/mr.json';
import settingsEn from './settings/en.json';
import settingsHi from './settings/hi.json';
import settingsMr from './settings/mr.json';
import stockEn from './stock/en.json';
import stockHi from './stock/hi.json';
import stockMr from './stock/mr.json';
import syncEn from './sync/en.json';
import syncHi from './sync/hi.json';
import syncMr from './sync/mr.json';
import tripsEn from './trips/en.json';
import tripsHi from './trips/hi.json';
import tripsMr from './trips/mr.json';
import weatherEn from './weather/en.json';
import weatherHi from './weather/hi.json';
import weatherMr from './weather/mr.json';

type Intersection<Union> = (Union extends unknown ? (value: Union) => void : never) extends (
  value: infer Result,
) => void
  ? Result
  : never;

/** A deep merge, because each feature adds its own keys to `errors`, `fields` and `validation`. */
function mergeFeatures<const Features extends object[]>(features: Features): Intersection<Features[number]> {
  return merge.all(features) as Intersection<Features[number]>;
}

export const translations = {
  en: mergeFeatures([
    authEn,
    collectionsEn,
    commonEn,
    deductionsEn,
    exportsEn,
    farmerImportEn,
    farmersEn,
    farmsEn,
    mapsEn,
    membersEn,
    observationsEn,
    paymentsEn,
    recoveryEn,
    reportsEn,
    reviewEn,
    settingsEn,
    stockEn,
    syncEn,
    tripsEn,
    weatherEn,
  ]),
  hi: mergeFeatures([
    authHi,
    collectionsHi,
    commonHi,
    deductionsHi,
    exportsHi,
    farmerImportHi,
    farmersHi,
    farmsHi,
    mapsHi,
    membersHi,
    observationsHi,
    paymentsHi,
    recoveryHi,
    reportsHi,
    reviewHi,
    settingsHi,
    stockHi,
    syncHi,
    tripsHi,
    weatherHi,
  ]),
  mr: mergeFeatures([
    authMr,
    collectionsMr,
    commonMr,
    deductionsMr,
    exportsMr,
    farmerImportMr,
    farmersMr,
    farmsMr,
    mapsMr,
    membersMr,
    observationsMr,
    paymentsMr,
    recoveryMr,
    reportsMr,
    reviewMr,
    settingsMr,
    stockMr,
    syncMr,
    tripsMr,
    weatherMr,
  ]),
};
