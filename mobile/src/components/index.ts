export { Button } from './controls/Button';
export { Checkbox } from './controls/Checkbox';
export { Chip } from './controls/Chip';
export type { Option } from './controls/choice';
export { ChoiceGrid } from './controls/ChoiceGrid';
export { ChoiceStrip } from './controls/ChoiceStrip';
export { DayStrip } from './controls/DayStrip';
export { DayToggle } from './controls/DayToggle';
export { IconButton } from './controls/IconButton';
export { MonthCalendar } from './controls/MonthCalendar';
export { PillSwitch } from './controls/PillSwitch';
export { Stepper } from './controls/Stepper';
export { Switch } from './controls/Switch';
export { Tap } from './controls/Tap';
export { UnderlinedTabs } from './controls/UnderlinedTabs';
export { Avatar } from './display/Avatar';
export { Badge, CountBadge } from './display/Badge';
export { Icon, type IconName } from './display/Icon';
export { Money, MoneyRow } from './display/Money';
export { Notice } from './display/Notice';
export { ProgressBar } from './display/ProgressBar';
export { Heart, Star } from './display/shapes';
export { StarPicker, Stars } from './display/Stars';
export { StepTrack } from './display/StepTrack';
export { Text } from './display/Text';
export { CodeInput } from './forms/CodeInput';
export { FieldError } from './forms/FieldError';
export { Field, MoneyField, NumberField, SwitchField } from './forms/fields';
export { Input } from './forms/Input';
export { SearchInput } from './forms/SearchInput';
export { Card } from './layout/Card';
export { Divider } from './layout/Divider';
export { ListRow } from './layout/ListRow';
export { RowGroup } from './layout/RowGroup';
export { SectionTitle } from './layout/SectionTitle';
export { Row, Stack } from './layout/Stack';
export { Strip } from './layout/Strip';
export { Surface } from './layout/Surface';
export { Appear, Pulse } from './motion';
export { ChoiceList, ChoiceSheet } from './overlays/ChoiceSheet';
export { ConfirmProvider, useConfirm } from './overlays/confirm';
export { ReasonSheet } from './overlays/ReasonSheet';
export { Sheet } from './overlays/Sheet';
export { SheetProvider } from './overlays/SheetProvider';
export { showSuccess, ToastProvider } from './overlays/Toasts';
export { BottomAction, BottomBar, MainAction } from './page/BottomAction';
export { OfflineBanner } from './page/OfflineBanner';
export { Page } from './page/Page';
export { Scroll } from './page/Scroll';
export { useLeaveGuard } from './page/useLeaveGuard';
export { Illustration } from './pictures/Illustration';
export type { IllustrationName } from './pictures/illustrations';
export { Mark } from './pictures/Mark';
export {
  DishBanner,
  DishPicture,
  ServerPhoto,
  VenueBanner,
  VenuePicture,
} from './pictures/Picture';
export { QrCode } from './pictures/QrCode';
export { EmptyState } from './states/EmptyState';
export { Failure } from './states/Failure';
export { Loaded } from './states/Loaded';
export { PagedList } from './states/PagedList';
export { Bone, CardBones, RowGroupSkeleton, Skeleton } from './states/Skeleton';
