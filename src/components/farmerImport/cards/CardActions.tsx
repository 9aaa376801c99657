import type { ReactNode } from 'react';

import type { Farmer } from '../../../database/tables/farmers';
import { DocumentActions } from '../../common/DocumentActions';
import { useProfile } from '../../common/hooks/useSession';
import { renderFarmerCardsHtml } from './renderFarmerCardsHtml';

export function CardActions({ farmers, title }: { farmers: Farmer[]; title: string }): ReactNode {
  const { organisation } = useProfile();
  return (
    <DocumentActions title={title} renderHtml={() => renderFarmerCardsHtml(farmers, organisation.name)} />
  );
}
