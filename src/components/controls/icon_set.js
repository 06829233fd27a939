// Imported one by one: the package index would bundle every Lucide icon.
import ArchiveIcon from 'lucide-react-native/icons/archive';
import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowDownUpIcon from 'lucide-react-native/icons/arrow-down-up';
import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import ArrowRightIcon from 'lucide-react-native/icons/arrow-right';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import ArrowUpDownIcon from 'lucide-react-native/icons/arrow-up-down';
import ArrowUpRightIcon from 'lucide-react-native/icons/arrow-up-right';
import BoldIcon from 'lucide-react-native/icons/bold';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import CalendarOffIcon from 'lucide-react-native/icons/calendar-off';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import CalendarXIcon from 'lucide-react-native/icons/calendar-x';
import CameraIcon from 'lucide-react-native/icons/camera';
import CheckIcon from 'lucide-react-native/icons/check';
import CheckCheckIcon from 'lucide-react-native/icons/check-check';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import CircleIcon from 'lucide-react-native/icons/circle';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CirclePlusIcon from 'lucide-react-native/icons/circle-plus';
import CircleXIcon from 'lucide-react-native/icons/circle-x';
import ClipboardIcon from 'lucide-react-native/icons/clipboard';
import ClipboardPasteIcon from 'lucide-react-native/icons/clipboard-paste';
import ClockIcon from 'lucide-react-native/icons/clock';
import CloudIcon from 'lucide-react-native/icons/cloud';
import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert';
import CloudCheckIcon from 'lucide-react-native/icons/cloud-check';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload';
import CodeIcon from 'lucide-react-native/icons/code';
import CopyIcon from 'lucide-react-native/icons/copy';
import CornerDownRightIcon from 'lucide-react-native/icons/corner-down-right';
import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import DownloadIcon from 'lucide-react-native/icons/download';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import EraserIcon from 'lucide-react-native/icons/eraser';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import EyeIcon from 'lucide-react-native/icons/eye';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import FileIcon from 'lucide-react-native/icons/file';
import FileArchiveIcon from 'lucide-react-native/icons/file-archive';
import FileDownIcon from 'lucide-react-native/icons/file-down';
import FileInputIcon from 'lucide-react-native/icons/file-input';
import FilePlusIcon from 'lucide-react-native/icons/file-plus';
import FileSymlinkIcon from 'lucide-react-native/icons/file-symlink';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import FileUpIcon from 'lucide-react-native/icons/file-up';
import FileXIcon from 'lucide-react-native/icons/file-x';
import FilesIcon from 'lucide-react-native/icons/files';
import FolderIcon from 'lucide-react-native/icons/folder';
import FolderInputIcon from 'lucide-react-native/icons/folder-input';
import FolderOpenIcon from 'lucide-react-native/icons/folder-open';
import FolderPlusIcon from 'lucide-react-native/icons/folder-plus';
import GitMergeIcon from 'lucide-react-native/icons/git-merge';
import GlobeIcon from 'lucide-react-native/icons/globe';
import GripVerticalIcon from 'lucide-react-native/icons/grip-vertical';
import HashIcon from 'lucide-react-native/icons/hash';
import HeadingIcon from 'lucide-react-native/icons/heading';
import Heading1Icon from 'lucide-react-native/icons/heading-1';
import Heading2Icon from 'lucide-react-native/icons/heading-2';
import Heading3Icon from 'lucide-react-native/icons/heading-3';
import HistoryIcon from 'lucide-react-native/icons/history';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import HouseIcon from 'lucide-react-native/icons/house';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOffIcon from 'lucide-react-native/icons/image-off';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import InfoIcon from 'lucide-react-native/icons/info';
import ItalicIcon from 'lucide-react-native/icons/italic';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import KeyboardOffIcon from 'lucide-react-native/icons/keyboard-off';
import LanguagesIcon from 'lucide-react-native/icons/languages';
import LibraryIcon from 'lucide-react-native/icons/library';
import LinkIcon from 'lucide-react-native/icons/link';
import Link2Icon from 'lucide-react-native/icons/link-2';
import ListIcon from 'lucide-react-native/icons/list';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import ListFilterIcon from 'lucide-react-native/icons/list-filter';
import ListIndentDecreaseIcon from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncreaseIcon from 'lucide-react-native/icons/list-indent-increase';
import ListOrderedIcon from 'lucide-react-native/icons/list-ordered';
import ListTodoIcon from 'lucide-react-native/icons/list-todo';
import ListXIcon from 'lucide-react-native/icons/list-x';
import LockIcon from 'lucide-react-native/icons/lock';
import LockOpenIcon from 'lucide-react-native/icons/lock-open';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MergeIcon from 'lucide-react-native/icons/merge';
import MinusIcon from 'lucide-react-native/icons/minus';
import PaletteIcon from 'lucide-react-native/icons/palette';
import PaperclipIcon from 'lucide-react-native/icons/paperclip';
import PenLineIcon from 'lucide-react-native/icons/pen-line';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PilcrowIcon from 'lucide-react-native/icons/pilcrow';
import PlayIcon from 'lucide-react-native/icons/play';
import PlusIcon from 'lucide-react-native/icons/plus';
import PresentationIcon from 'lucide-react-native/icons/presentation';
import PrinterIcon from 'lucide-react-native/icons/printer';
import QuoteIcon from 'lucide-react-native/icons/quote';
import Redo2Icon from 'lucide-react-native/icons/redo-2';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import Repeat2Icon from 'lucide-react-native/icons/repeat-2';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import ScissorsIcon from 'lucide-react-native/icons/scissors';
import SearchIcon from 'lucide-react-native/icons/search';
import SettingsIcon from 'lucide-react-native/icons/settings';
import ShareIcon from 'lucide-react-native/icons/share';
import SheetIcon from 'lucide-react-native/icons/sheet';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import SigmaIcon from 'lucide-react-native/icons/sigma';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import SquareIcon from 'lucide-react-native/icons/square';
import SquareCheckIcon from 'lucide-react-native/icons/square-check';
import SquareCodeIcon from 'lucide-react-native/icons/square-code';
import SquareDashedIcon from 'lucide-react-native/icons/square-dashed';
import SquarePenIcon from 'lucide-react-native/icons/square-pen';
import StarIcon from 'lucide-react-native/icons/star';
import StarOffIcon from 'lucide-react-native/icons/star-off';
import StrikethroughIcon from 'lucide-react-native/icons/strikethrough';
import TableIcon from 'lucide-react-native/icons/table';
import TagIcon from 'lucide-react-native/icons/tag';
import TagsIcon from 'lucide-react-native/icons/tags';
import TextQuoteIcon from 'lucide-react-native/icons/text-quote';
import TrashIcon from 'lucide-react-native/icons/trash';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import TypeIcon from 'lucide-react-native/icons/type';
import Undo2Icon from 'lucide-react-native/icons/undo-2';
import UnlinkIcon from 'lucide-react-native/icons/unlink';
import UploadIcon from 'lucide-react-native/icons/upload';
import UserIcon from 'lucide-react-native/icons/user';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import XIcon from 'lucide-react-native/icons/x';
import ZoomInIcon from 'lucide-react-native/icons/zoom-in';
import ZoomOutIcon from 'lucide-react-native/icons/zoom-out';

export const ICONS = {
  archive: ArchiveIcon,
  'archive-restore': ArchiveRestoreIcon,
  'arrow-down': ArrowDownIcon,
  'arrow-down-up': ArrowDownUpIcon,
  'arrow-left': ArrowLeftIcon,
  'arrow-right': ArrowRightIcon,
  'arrow-up': ArrowUpIcon,
  'arrow-up-down': ArrowUpDownIcon,
  'arrow-up-right': ArrowUpRightIcon,
  bold: BoldIcon,
  'book-open': BookOpenIcon,
  calendar: CalendarIcon,
  'calendar-check': CalendarCheckIcon,
  'calendar-clock': CalendarClockIcon,
  'calendar-days': CalendarDaysIcon,
  'calendar-off': CalendarOffIcon,
  'calendar-plus': CalendarPlusIcon,
  'calendar-x': CalendarXIcon,
  camera: CameraIcon,
  check: CheckIcon,
  'check-check': CheckCheckIcon,
  'chevron-down': ChevronDownIcon,
  'chevron-left': ChevronLeftIcon,
  'chevron-right': ChevronRightIcon,
  'chevron-up': ChevronUpIcon,
  circle: CircleIcon,
  'circle-alert': CircleAlertIcon,
  'circle-check': CircleCheckIcon,
  'circle-plus': CirclePlusIcon,
  'circle-x': CircleXIcon,
  clipboard: ClipboardIcon,
  'clipboard-paste': ClipboardPasteIcon,
  clock: ClockIcon,
  cloud: CloudIcon,
  'cloud-alert': CloudAlertIcon,
  'cloud-check': CloudCheckIcon,
  'cloud-off': CloudOffIcon,
  'cloud-upload': CloudUploadIcon,
  code: CodeIcon,
  copy: CopyIcon,
  'corner-down-right': CornerDownRightIcon,
  'credit-card': CreditCardIcon,
  download: DownloadIcon,
  ellipsis: EllipsisIcon,
  eraser: EraserIcon,
  'external-link': ExternalLinkIcon,
  eye: EyeIcon,
  'eye-off': EyeOffIcon,
  file: FileIcon,
  'file-archive': FileArchiveIcon,
  'file-down': FileDownIcon,
  'file-input': FileInputIcon,
  'file-plus': FilePlusIcon,
  'file-symlink': FileSymlinkIcon,
  'file-text': FileTextIcon,
  'file-up': FileUpIcon,
  'file-x': FileXIcon,
  files: FilesIcon,
  folder: FolderIcon,
  'folder-input': FolderInputIcon,
  'folder-open': FolderOpenIcon,
  'folder-plus': FolderPlusIcon,
  'git-merge': GitMergeIcon,
  globe: GlobeIcon,
  'grip-vertical': GripVerticalIcon,
  hash: HashIcon,
  heading: HeadingIcon,
  'heading-1': Heading1Icon,
  'heading-2': Heading2Icon,
  'heading-3': Heading3Icon,
  history: HistoryIcon,
  hourglass: HourglassIcon,
  house: HouseIcon,
  image: ImageIcon,
  'image-off': ImageOffIcon,
  infinity: InfinityIcon,
  info: InfoIcon,
  italic: ItalicIcon,
  keyboard: KeyboardIcon,
  'keyboard-off': KeyboardOffIcon,
  languages: LanguagesIcon,
  library: LibraryIcon,
  link: LinkIcon,
  'link-2': Link2Icon,
  list: ListIcon,
  'list-checks': ListChecksIcon,
  'list-filter': ListFilterIcon,
  'list-indent-decrease': ListIndentDecreaseIcon,
  'list-indent-increase': ListIndentIncreaseIcon,
  'list-ordered': ListOrderedIcon,
  'list-todo': ListTodoIcon,
  'list-x': ListXIcon,
  lock: LockIcon,
  'lock-open': LockOpenIcon,
  'log-out': LogOutIcon,
  'map-pin': MapPinIcon,
  merge: MergeIcon,
  minus: MinusIcon,
  palette: PaletteIcon,
  paperclip: PaperclipIcon,
  'pen-line': PenLineIcon,
  pencil: PencilIcon,
  pilcrow: PilcrowIcon,
  play: PlayIcon,
  plus: PlusIcon,
  presentation: PresentationIcon,
  printer: PrinterIcon,
  quote: QuoteIcon,
  'redo-2': Redo2Icon,
  'refresh-cw': RefreshCwIcon,
  repeat: RepeatIcon,
  'repeat-2': Repeat2Icon,
  'rotate-ccw': RotateCcwIcon,
  scissors: ScissorsIcon,
  search: SearchIcon,
  settings: SettingsIcon,
  share: ShareIcon,
  sheet: SheetIcon,
  'shield-check': ShieldCheckIcon,
  sigma: SigmaIcon,
  smartphone: SmartphoneIcon,
  sparkles: SparklesIcon,
  square: SquareIcon,
  'square-check': SquareCheckIcon,
  'square-code': SquareCodeIcon,
  'square-dashed': SquareDashedIcon,
  'square-pen': SquarePenIcon,
  star: StarIcon,
  'star-off': StarOffIcon,
  strikethrough: StrikethroughIcon,
  table: TableIcon,
  tag: TagIcon,
  tags: TagsIcon,
  'text-quote': TextQuoteIcon,
  trash: TrashIcon,
  'trash-2': Trash2Icon,
  'triangle-alert': TriangleAlertIcon,
  type: TypeIcon,
  'undo-2': Undo2Icon,
  unlink: UnlinkIcon,
  upload: UploadIcon,
  user: UserIcon,
  'wifi-off': WifiOffIcon,
  x: XIcon,
  'zoom-in': ZoomInIcon,
  'zoom-out': ZoomOutIcon,
};
