/** All of this loads with the first screen. Import what only later ones use from its own file. */

export { AppText, Heading, Note, type AppTextProps } from './AppText';
export { Badge } from './Badge';
export { Banner } from './Banner';
export { Button } from './Button';
export { CrashGuard } from './CrashGuard';
export { Hero } from './Hero';
export { Icon, type IconName } from './Icon';
export { LanguageOptions } from './LanguageOptions';
export { Card, Row, Stack, surfaces } from './Layout';
export { PhoneLink, SiteLink, TextButton } from './Links';
export { Options } from './Options';
export { LEGAL_AID, Referral } from './Referral';
export { bodyColumn, Screen, ScrollBody } from './Screen';
export { EmptyState, Waiting } from './States';
export { Tappable } from './Tappable';
export { useBelowFold } from './useBelowFold';
