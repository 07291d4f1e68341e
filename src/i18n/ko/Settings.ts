import type { settings as english } from '@i18n/en/Settings';
import type { Translation } from '@i18n/Translation';

export const settings: Translation<typeof english> = {
  ai: {
    title: 'AI를 쓰는 곳',
    body: '사건의 글과 그림은 생성형 AI로 만들었습니다. 모의법정에서는 AI 모델이 판사를 맡습니다. 그 발언과 판결, 점수에는 AI 표시가 붙고, 틀릴 수 있으며, 바로 신고할 수 있습니다. 기한 계산기는 AI를 쓰지 않습니다.',
    given: '모의법정에 쓴 글을 AI 모델로 보내는 데 동의했습니다.',
    notGiven: '동의하기 전에는 AI 모델로 아무것도 보내지 않습니다. 서면을 제출할 때 먼저 여쭙니다.',
    withdraw: '동의 철회',
  },
  data: {
    title: '저장하는 것과 보내는 것',
    storedTitle: '이 기기에 저장',
    stored:
      '사건 진행과 결말, 재판 기록, 신고, 기한 계산기에 넣은 서류, 설정을 저장합니다. 계정이 없으므로 새 휴대전화로 옮겨지지 않습니다.',
    sentTitle: '외부로 전송',
    sent: '서면과 답변은 서버를 거쳐 AI 모델로 전달되며, 서버에는 남지 않습니다. 신고할 때는 사유와 메모, 신고한 AI 답변을 보냅니다. 기한 계산기에 넣은 내용은 절대 보내지 않습니다. 이용 분석이나 오류 추적은 하지 않습니다.',
  },
  sources: {
    title: '출처와 라이선스',
    law: '{{date}}에 시행 중인 법을 기준으로 합니다. 법령과 판례는 국가법령정보센터 자료를 바탕으로 쉽게 풀어 썼습니다.',
    site: '국가법령정보센터',
    independent: '사건의 갈림길은 법원, 정부 기관, 대한법률구조공단과 관계없는 독립적인 앱입니다.',
    licences:
      '프리텐다드 글꼴 © 길형진, SIL Open Font License 1.1. Ionicons © Ionic, MIT 라이선스. React Native, Expo 등 MIT 라이선스의 오픈 소스 라이브러리로 만들었습니다.',
  },
  erase: {
    action: '내 데이터 지우기',
    title: '이 기기의 데이터를 모두 지울까요?',
    body: '사건 진행, 결말, 재판 기록, 보내지 못한 신고, 기한 계산기에 넣은 서류, 설정이 모두 지워집니다. 되돌릴 수 없습니다.',
    failed: '일부 데이터를 지우지 못했습니다. 다시 시도해 주세요.',
  },
};
