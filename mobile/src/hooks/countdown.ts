import type { Booking } from '@saleta/core/contracts/bookings';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AFTER_BOOKING } from './bookings';
import { markStale } from './calls';

/** When each reply was first shown. Counting from then needs no agreement between the two clocks. */
const firstShown = new WeakMap<Booking, number>();

/** The seconds until a hold expires. At zero, bookings are read again. */
export function useSecondsLeft(booking: Booking): number {
  const client = useQueryClient();
  const [counted, setCounted] = useState<{ of: Booking; left: number }>();
  useEffect(() => {
    const since = firstShown.get(booking) ?? Date.now();
    firstShown.set(booking, since);
    const timer = setInterval(() => {
      const left = Math.max(
        0,
        (booking.secondsLeft ?? 0) - Math.floor((Date.now() - since) / 1000),
      );
      setCounted({ of: booking, left });
      if (left > 0) return;
      clearInterval(timer);
      markStale(client, AFTER_BOOKING);
    }, 1000);
    return () => clearInterval(timer);
  }, [booking, client]);
  return counted?.of === booking ? counted.left : (booking.secondsLeft ?? 0);
}
