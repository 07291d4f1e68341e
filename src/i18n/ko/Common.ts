import type { common as english } from '@i18n/en/Common';
import type { Translation } from '@i18n/Translation';

export const common: Translation<typeof english> = {
  appName: '사건의 갈림길',
  back: '뒤로 가기',
  cancel: '취소',
  close: '닫기',
  delete: '삭제',
  edit: '수정',
  retry: '다시 시도',
  loading: '불러오는 중…',
  language: '언어',
  call: '{{name}} {{phone}}번으로 전화하기',
  referral: { lead: '실제 분쟁이라면 무료 상담을 받으세요.', agency: '대한법률구조공단' },
  crash: { title: '문제가 생겼습니다', body: '저장한 내용은 그대로 있습니다. 다시 시도해 주세요.' },
  unloaded: {
    title: '화면을 불러오지 못했습니다',
    body: '인터넷 연결을 확인하고 다시 시도해 주세요.',
  },
  missing: { title: '찾는 내용이 없습니다', body: '삭제되었거나 주소가 잘못되었을 수 있습니다.' },
  discard: {
    title: '저장하지 않고 나갈까요?',
    message: '여기에 입력한 내용이 사라집니다.',
    confirm: '나가기',
    cancel: '계속 입력',
  },
  storage: {
    damaged: '저장된 데이터 일부를 읽지 못해 따로 보관했습니다. 나머지는 그대로 있습니다.',
    unsaved:
      '방금 바꾼 내용을 저장하지 못했습니다. 앱을 닫기 전에 저장 공간을 확보하고 다시 시도해 주세요.',
  },
};
