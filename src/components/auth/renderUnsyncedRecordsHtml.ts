import { t } from 'i18next';

import type { Profile } from '../../database/repositories/profileRepository';
import { formatDateTime, joinDetails } from '../../i18n/format';
import { formatPhoneNumber } from '../../i18n/numberFormat';
import { html, renderHtmlDocument } from '../common/html';
import type { DescribedItem } from '../sync/listDescribedItems';

export function renderUnsyncedRecordsHtml({ member, organisation }: Profile, items: DescribedItem[]): string {
  const title = t('auth.deactivated.listTitle');
  const rows = items.map(
    ({ item, description }) =>
      html`<tr>
        <td style="white-space: nowrap">${formatDateTime(item.created_at)}</td>
        <td style="white-space: nowrap">${description.title}</td>
        <td>${joinDetails(description.summary, description.details)}</td>
      </tr>`,
  );
  return renderHtmlDocument(
    title,
    html`<h1>${title}</h1>
      <p>${joinDetails(organisation.name, member.name, formatPhoneNumber(member.phone))}</p>
      <table class="ruled">
        ${rows}
      </table>`,
  );
}
