import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listMembers } from '../../database/repositories/memberRepository';
import type { ScreenProps } from '../../navigation/routeTypes';
import { NoResultsState } from '../common/EmptyState';
import { usePagedQuery } from '../common/hooks/usePagedQuery';
import { ListScreen } from '../common/ListScreen';
import { PagedList } from '../common/PagedList';
import { SearchField } from '../common/SearchField';
import { MemberRow } from './MemberRow';

export function MemberListScreen({ navigation }: ScreenProps<'MemberList'>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(['memberList', searchText], (db, page) => listMembers(db, searchText, page));
  return (
    <ListScreen
      title={t('members.title')}
      toolbar={
        <SearchField
          placeholder={t('members.searchPlaceholder')}
          value={searchText}
          onChange={setSearchText}
        />
      }
      floatingAction={{ label: t('members.invite'), onPress: () => navigation.navigate('MemberForm') }}
    >
      <PagedList
        query={query}
        getKey={(member) => member.id}
        renderRow={(member) => (
          <MemberRow
            member={member}
            onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
          />
        )}
        emptyState={<NoResultsState />}
      />
    </ListScreen>
  );
}
