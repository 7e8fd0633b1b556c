/** Over capacity it rounds up, so that a warning never says 100%. capacityMinutes must be positive. */
export function calculateOccupancyPercent(plannedMinutes: number, capacityMinutes: number): number {
  const percent = (plannedMinutes * 100) / capacityMinutes;
  return percent > 100 ? Math.ceil(percent) : Math.round(percent);
}
