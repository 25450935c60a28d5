import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Review } from '../components/review/Review';
import { reviewParams } from '../lib/booking-links';

export default function ReviewScreen(): ReactNode {
  const { data } = reviewParams.safeParse(useLocalSearchParams());
  return data ? <Review {...data} /> : <Redirect href="/" />;
}
