// Imported one by one: the package index would bundle every Lucide icon.
import ArchiveIcon from 'lucide-react-native/icons/archive';
import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import ArrowUpRightIcon from 'lucide-react-native/icons/arrow-up-right';
import BoldIcon from 'lucide-react-native/icons/bold';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CalendarIcon from 'lucide-react-native/icons/calendar';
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
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CircleXIcon from 'lucide-react-native/icons/circle-x';
import ClipboardIcon from 'lucide-react-native/icons/clipboard';
import ClockIcon from 'lucide-react-native/icons/clock';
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
import FileArchiveIcon from 'lucide-react-native/icons/file-archive';
import FileInputIcon from 'lucide-react-native/icons/file-input';
import FilePlusIcon from 'lucide-react-native/icons/file-plus';
import FileSymlinkIcon from 'lucide-react-native/icons/file-symlink';
import FileTextIcon from 'lucide-react-native/icons/file-text';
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
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import HouseIcon from 'lucide-react-native/icons/house';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOffIcon from 'lucide-react-native/icons/image-off';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import InfoIcon from 'lucide-react-native/icons/info';
import ItalicIcon from 'lucide-react-native/icons/italic';
import KeyboardOffIcon from 'lucide-react-native/icons/keyboard-off';
import LanguagesIcon from 'lucide-react-native/icons/languages';
import LibraryIcon from 'lucide-react-native/icons/library';
import LinkIcon from 'lucide-react-native/icons/link';
import ListIcon from 'lucide-react-native/icons/list';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import ListFilterIcon from 'lucide-react-native/icons/list-filter';
import ListIndentDecreaseIcon from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncreaseIcon from 'lucide-react-native/icons/list-indent-increase';
import ListOrderedIcon from 'lucide-react-native/icons/list-ordered';
import ListXIcon from 'lucide-react-native/icons/list-x';
import LockIcon from 'lucide-react-native/icons/lock';
import LockOpenIcon from 'lucide-react-native/icons/lock-open';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MergeIcon from 'lucide-react-native/icons/merge';
import MinusIcon from 'lucide-react-native/icons/minus';
import PaperclipIcon from 'lucide-react-native/icons/paperclip';
import PenLineIcon from 'lucide-react-native/icons/pen-line';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PilcrowIcon from 'lucide-react-native/icons/pilcrow';
import PlayIcon from 'lucide-react-native/icons/play';
import PlusIcon from 'lucide-react-native/icons/plus';
import PresentationIcon from 'lucide-react-native/icons/presentation';
import PrinterIcon from 'lucide-react-native/icons/printer';
import Redo2Icon from 'lucide-react-native/icons/redo-2';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import Repeat2Icon from 'lucide-react-native/icons/repeat-2';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import ScissorsIcon from 'lucide-react-native/icons/scissors';
import SearchIcon from 'lucide-react-native/icons/search';
import ShareIcon from 'lucide-react-native/icons/share';
import SheetIcon from 'lucide-react-native/icons/sheet';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import SigmaIcon from 'lucide-react-native/icons/sigma';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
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
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import Undo2Icon from 'lucide-react-native/icons/undo-2';
import UserIcon from 'lucide-react-native/icons/user';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import XIcon from 'lucide-react-native/icons/x';
import ZoomInIcon from 'lucide-react-native/icons/zoom-in';
import ZoomOutIcon from 'lucide-react-native/icons/zoom-out';

export const ICONS = {
  archive: ArchiveIcon,
  'archive-restore': ArchiveRestoreIcon,
  'arrow-down': ArrowDownIcon,
  'arrow-up': ArrowUpIcon,
  'arrow-up-right': ArrowUpRightIcon,
  bold: BoldIcon,
  'book-open': BookOpenIcon,
  calendar: CalendarIcon,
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
  'circle-alert': CircleAlertIcon,
  'circle-check': CircleCheckIcon,
  'circle-x': CircleXIcon,
  clipboard: ClipboardIcon,
  clock: ClockIcon,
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
  'file-archive': FileArchiveIcon,
  'file-input': FileInputIcon,
  'file-plus': FilePlusIcon,
  'file-symlink': FileSymlinkIcon,
  'file-text': FileTextIcon,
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
  hourglass: HourglassIcon,
  house: HouseIcon,
  image: ImageIcon,
  'image-off': ImageOffIcon,
  infinity: InfinityIcon,
  info: InfoIcon,
  italic: ItalicIcon,
  'keyboard-off': KeyboardOffIcon,
  languages: LanguagesIcon,
  library: LibraryIcon,
  link: LinkIcon,
  list: ListIcon,
  'list-checks': ListChecksIcon,
  'list-filter': ListFilterIcon,
  'list-indent-decrease': ListIndentDecreaseIcon,
  'list-indent-increase': ListIndentIncreaseIcon,
  'list-ordered': ListOrderedIcon,
  'list-x': ListXIcon,
  lock: LockIcon,
  'lock-open': LockOpenIcon,
  'log-out': LogOutIcon,
  'map-pin': MapPinIcon,
  merge: MergeIcon,
  minus: MinusIcon,
  paperclip: PaperclipIcon,
  'pen-line': PenLineIcon,
  pencil: PencilIcon,
  pilcrow: PilcrowIcon,
  play: PlayIcon,
  plus: PlusIcon,
  presentation: PresentationIcon,
  printer: PrinterIcon,
  'redo-2': Redo2Icon,
  'refresh-cw': RefreshCwIcon,
  repeat: RepeatIcon,
  'repeat-2': Repeat2Icon,
  'rotate-ccw': RotateCcwIcon,
  scissors: ScissorsIcon,
  search: SearchIcon,
  share: ShareIcon,
  sheet: SheetIcon,
  'shield-check': ShieldCheckIcon,
  sigma: SigmaIcon,
  smartphone: SmartphoneIcon,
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
  'trash-2': Trash2Icon,
  'triangle-alert': TriangleAlertIcon,
  'undo-2': Undo2Icon,
  user: UserIcon,
  'wifi-off': WifiOffIcon,
  x: XIcon,
  'zoom-in': ZoomInIcon,
  'zoom-out': ZoomOutIcon,
};
