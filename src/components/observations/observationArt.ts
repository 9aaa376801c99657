import type { ObservationType } from '../../../domain/observation';
import type { ArtName } from '../common/Art';

export const observationArt: Record<ObservationType, ArtName> = {
  pest: 'ladyBeetle',
  disease: 'microbe',
  growth: 'seedling',
  water: 'droplet',
  other: 'memo',
};
