import {BillingSection} from './billing_section';
import {CalendarSection} from './calendar_section';
import {ICloudSection} from './icloud_section';
import {LibrarySection} from './library_section';
import {NetworkSection} from './network_section';
import {SecondDeviceSection} from './second_device_section';

export const PANEL_SECTIONS = [
  LibrarySection,
  BillingSection,
  CalendarSection,
  NetworkSection,
  ICloudSection,
  SecondDeviceSection,
];
