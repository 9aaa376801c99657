import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  assignFarms,
  listAssigneeIds,
  listFarmIds,
  listFarms,
} from '../../database/repositories/farmRepository';
import { listAllMembers } from '../../database/repositories/memberRepository';
import type { Member } from '../../database/tables/organisationTables';
import { joinDetails } from '../../i18n/format';
import { type ScreenProps, useMainNavigation } from '../../navigation/routeTypes';
import { Button } from '../common/Button';
import { FilterChips } from '../common/Chips';
import { EmptyState, NoResultsState } from '../common/EmptyState';
import { SaveFooter } from '../common/form/SaveFooter';
import { useCloseAfterSave } from '../common/form/useCloseAfterSave';
import { useSaveForm } from '../common/form/useSaveForm';
import { useAction } from '../common/hooks/useAction';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { usePagedQuery } from '../common/hooks/usePagedQuery';
import { useMemberSession, useProfile } from '../common/hooks/useSession';
import { ListRow } from '../common/ListRow';
import { ListScreen } from '../common/ListScreen';
import { PagedList } from '../common/PagedList';
import { SearchField } from '../common/SearchField';
import { BoundaryThumbnail } from '../maps/BoundaryThumbnail';
import { MemberScreenLoader } from './MemberScreenLoader';

/** Holds only the farms that the user has ticked or unticked: farm id → whether the officer is to have it. */
const choicesSchema = z.object({ choices: z.record(z.string(), z.boolean()) });

function AssignFarmsForm({ officer }: { officer: Member }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { database } = useMemberSession();
  const [searchText, setSearchText] = useState('');
  const [assigneeId, setAssigneeId] = useState<string | null>();
  const filter = { member: useProfile().member, searchText, assigneeId };
  const query = usePagedQuery(['farms', filter], (db, page) => listFarms(db, filter, page));
  const { data: allMembers } = useLocalQuery(['members'], listAllMembers);
  const { data: assigneeIds } = useLocalQuery(['assigneeIds'], listAssigneeIds);

  const saveForm = useSaveForm({
    schema: choicesSchema,
    defaultValues: { choices: {} },
    hasInput: (values) => Object.keys(values.choices).length > 0,
    async save(context, values) {
      const currentIds = new Set(
        await listFarmIds(context.db, { member: filter.member, assigneeId: officer.id }),
      );
      const changedIds = Object.keys(values.choices).filter(
        (farmId) => values.choices[farmId] !== currentIds.has(farmId),
      );
      await assignFarms(
        context,
        changedIds.filter((farmId) => !currentIds.has(farmId)),
        officer.id,
      );
      await assignFarms(
        context,
        changedIds.filter((farmId) => currentIds.has(farmId)),
        null,
      );
    },
    onSaved: useCloseAfterSave(),
  });
  const { control, setValue } = saveForm.form;
  const choices = useWatch({ control, name: 'choices' });
  const selection = useAction(async () => {
    const farmIds = await database.read((db) => listFarmIds(db, filter));
    setValue('choices', { ...choices, ...Object.fromEntries(farmIds.map((farmId) => [farmId, true])) });
  });

  const assigneeOptions = [
    { value: undefined, label: t('common.all') },
    { value: null, label: t('farms.unassigned') },
    ...(allMembers ?? [])
      .filter((member) => assigneeIds?.includes(member.id))
      .map(({ id, name }) => ({ value: id, label: name })),
  ];
  const hasNoFarms = query.isEmpty && searchText === '' && assigneeId === undefined;

  return (
    <ListScreen
      title={t('members.farmsOf', { name: officer.name })}
      footer={!hasNoFarms && <SaveFooter saveForm={saveForm} label={t('members.saveAssignments')} />}
      toolbar={
        !hasNoFarms && (
          <>
            <SearchField
              placeholder={t('farms.searchPlaceholder')}
              value={searchText}
              onChange={setSearchText}
            />
            <FilterChips options={assigneeOptions} value={assigneeId} onChange={setAssigneeId} />
          </>
        )
      }
    >
      <PagedList
        query={query}
        getKey={({ farm }) => farm.id}
        header={
          query.items.length > 0 && (
            <Button
              variant="link"
              icon="checkbox-multiple-marked-outline"
              label={t('members.selectAllFarms')}
              onPress={selection.run}
              className="self-start"
            />
          )
        }
        renderRow={({ farm, farmerName, village }) => {
          const isChecked = choices[farm.id] ?? farm.assigned_to === officer.id;
          return (
            <ListRow
              leading={<BoundaryThumbnail points={farm.boundary} size={48} />}
              title={farm.name}
              excerpt={joinDetails(farmerName, village)}
              subtitle={allMembers?.find(({ id }) => id === farm.assigned_to)?.name ?? t('farms.unassigned')}
              isChecked={isChecked}
              onPress={() => setValue('choices', { ...choices, [farm.id]: !isChecked })}
            />
          );
        }}
        emptyState={
          hasNoFarms ? (
            <EmptyState
              art="seedling"
              title={t('farms.empty.title')}
              message={t('members.noFarmsToAssign')}
              action={{ label: t('farms.add'), icon: 'plus', onPress: () => navigation.navigate('FarmForm') }}
            />
          ) : (
            <NoResultsState />
          )
        }
      />
    </ListScreen>
  );
}

export function AssignFarmsScreen({ route }: ScreenProps<'AssignFarms'>): ReactNode {
  const { t } = useTranslation();
  return (
    <MemberScreenLoader title={t('members.assignFarms')} memberId={route.params.memberId}>
      {({ member }) => <AssignFarmsForm officer={member} />}
    </MemberScreenLoader>
  );
}
