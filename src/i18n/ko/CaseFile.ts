import type { caseFile as english } from '@i18n/en/CaseFile';
import type { Translation } from '@i18n/Translation';

export const caseFile: Translation<typeof english> = {
  title: '사건 기록',
  open: '사건 기록 보기',
  openFor: '사건 기록: {{title}}',
  tabs: { map: '지도', endings: '결말', rulings: '판례', checklist: '대처법' },
  map: {
    summary: '{{total}}개 장면 중 {{seen}}개를 봤습니다 · 누르면 그 장면부터 다시 합니다',
    unseen: '아직 못 본 곳',
    latest: '최근에 간 길',
    ending: '결말',
    leadsTo: '이어지는 곳: {{titles}}',
    pathLostTitle: '길이 바뀌었습니다',
    pathLost:
      '사건 내용이 바뀌어 이 장면까지 왔던 길이 더는 없습니다. 앞선 장면부터 다시 진행해 보세요.',
  },
  endings: {
    unfound: '아직 못 찾은 결말',
    open: '다시 읽기',
    pick: '비교',
    pickTwo: '결말 두 개를 고르면 나란히 비교할 수 있습니다.',
    findTwo: '결말을 두 개 찾으면 서로 비교할 수 있습니다.',
    compare: '두 결말 비교',
    outcome: '결과',
    kept: '지킨 돈',
    parted: '두 길이 갈라진 곳',
    notComparable: '사건 내용이 바뀌었습니다. 이 결말에 다시 도달하면 비교할 수 있습니다.',
  },
  rulings: {
    count: '판례 {{total}}건 중 {{found}}건을 모았습니다',
    emptyTitle: '아직 모은 판례가 없습니다',
    emptyBody: '결말을 찾을 때마다 관련 대법원 판례가 여기에 쌓입니다.',
  },
  checklist: {
    title: '실제로 이런 일을 겪는다면',
    notice: '{{date}} 기준의 일반적인 법률 정보이며, 법률 자문이 아닙니다.',
    share: '대처법 공유하기',
    copy: '대처법 복사하기',
    copied: '복사했습니다. 메모나 메시지에 붙여 넣으세요.',
    failed: '대처법을 내보내지 못했습니다. 글을 직접 선택해 복사해 주세요.',
  },
};
