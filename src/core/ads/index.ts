export { countEndingView, isEndingAdDue, isWaitAdDue, NO_ADS_YET, stampShown } from './Pacing';
