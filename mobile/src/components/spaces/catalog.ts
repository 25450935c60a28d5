import type { Specialty } from '@saleta/core/contracts/spaces';
import type { Glyph } from '../ui/Icon';
import * as icons from '../ui/icons';

export const SPECIALTY_ICONS: Record<Specialty, Glyph> = {
  clinic_room: icons.Stethoscope,
  meeting_room: icons.Users,
  private_office: icons.Briefcase,
  coworking_desk: icons.Laptop,
  studio: icons.Camera,
  event_room: icons.Presentation,
  other: icons.DoorOpen,
};

/** The facilities that the app names in both languages. Any other is the host's own words. */
export const FACILITY_ICONS = {
  wifi: icons.Wifi,
  air_conditioning: icons.AirVent,
  reception: icons.ConciergeBell,
  waiting_room: icons.Armchair,
  soundproofing: icons.VolumeX,
  accessible: icons.Accessibility,
  parking: icons.Car,
  coffee: icons.Coffee,
  exam_table: icons.Bed,
  sink: icons.Droplets,
  screen: icons.Monitor,
  whiteboard: icons.Presentation,
  printer: icons.Printer,
  kitchen: icons.Utensils,
  lighting: icons.Lightbulb,
  sound_system: icons.Speaker,
  changing_room: icons.Shirt,
};

export const KNOWN_FACILITIES = Object.keys(FACILITY_ICONS);

export const isKnownFacility = (name: string): name is keyof typeof FACILITY_ICONS =>
  KNOWN_FACILITIES.includes(name);

/** The working week first. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0];
