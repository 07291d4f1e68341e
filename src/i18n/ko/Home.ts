import type { home as english } from '@i18n/en/Home';
import type { Translation } from '@i18n/Translation';

export const home: Translation<typeof english> = {
  tagline: '사건은 하나,\n선택은 넷.',
  question: '당신의 결말은?',
  disclaimer: {
    title: '시작하기 전에',
    fiction: '사건과 인물은 모두 허구입니다. 대법원 판례는 실제 판례입니다.',
    drafted: '글과 그림은 AI로 만들었으며, 변호사의 검토를 받지 않았습니다.',
    advice: '학습용 앱입니다. 실제 사건에 대한 법률 자문이 아닙니다.',
    accept: '확인했습니다',
  },
  continue: '이어 하기',
  cases: '사건',
  caseCount: '사건 {{total}}편',
  court: '모의법정',
  courtHint: 'AI 판사 앞에서 변론하기',
  deadlines: '기한 계산기',
  deadlinesHint: '받은 서류의 마감일 알아보기',
  settings: '설정',
  footer: '가상의 사건이며 법률 자문이 아닙니다.',
};
