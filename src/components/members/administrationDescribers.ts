import { t } from 'i18next';

import {
  saveMemberOperation,
  setMemberActiveOperation,
  setMemberRolesOperation,
} from '../../../domain/member';
import { saveOrganisationOperation } from '../../../domain/organisation';
import { decideRejectedRecordOperation, markReviewedOperation } from '../../../domain/review';
import { findRow } from '../../database/rows';
import { collections } from '../../database/tables/collections';
import { members } from '../../database/tables/organisationTables';
import { rejectedRecords, reviewFlags } from '../../database/tables/reviewTables';
import { joinDetails } from '../../i18n/format';
import { formatPhoneNumber } from '../../i18n/numberFormat';
import { defineItemDescriber, type ItemDescriber } from '../sync/itemDescriber';
import { formatRoles } from './formatRoles';

export const administrationDescribers: ItemDescriber[] = [
  defineItemDescriber(saveMemberOperation, (_db, member) => ({
    art: 'idCard',
    title: t('members.itemTitle'),
    summary: joinDetails(member.name, formatPhoneNumber(member.phone)),
    details: member.email ?? undefined,
    openEditor: (navigation) => navigation.navigate('MemberForm', { memberId: member.id }),
  })),
  defineItemDescriber(setMemberRolesOperation, async (db, { id, roles }) => ({
    art: 'idCard',
    title: t('fields.roles'),
    summary: joinDetails((await findRow(db, members, id))?.name, formatRoles(roles)),
  })),
  defineItemDescriber(setMemberActiveOperation, async (db, { id, active }) => ({
    art: 'idCard',
    title: active ? t('members.reactivate') : t('members.deactivate'),
    summary: (await findRow(db, members, id))?.name ?? '',
  })),
  defineItemDescriber(saveOrganisationOperation, (_db, { name }) => ({
    art: 'office',
    title: t('settings.organisation.title'),
    summary: name,
    openEditor: (navigation) => navigation.navigate('OrganisationForm'),
  })),
  defineItemDescriber(markReviewedOperation, async (db, { id }) => {
    const flag = await findRow(db, reviewFlags, id);
    return {
      art: 'flag',
      title: t('review.markReviewed'),
      summary: (flag && (await findRow(db, collections, flag.row_id)))?.receipt_no ?? '',
    };
  }),
  defineItemDescriber(decideRejectedRecordOperation, async (db, { id, status }) => {
    const record = await findRow(db, rejectedRecords, id);
    const label = record?.payload.receipt_no ?? record?.payload.name;
    return {
      art: 'flag',
      title: status === 'accepted' ? t('review.accept') : t('review.dismiss'),
      summary: joinDetails(
        typeof label === 'string' && label,
        record && (await findRow(db, members, record.member_id))?.name,
      ),
    };
  }),
];
