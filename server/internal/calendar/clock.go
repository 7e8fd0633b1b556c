package calendar

import (
	"time"
	_ "time/tzdata" // The host may have no time zone database.
)

// Clock supplies the current time.
type Clock interface {
	Now() time.Time
}

// SystemClock is the real time.
type SystemClock struct{}

// Now returns time.Now().
func (SystemClock) Now() time.Time { return time.Now() }

// Location is the time zone of every company: Europe/Brussels has the same offsets and transitions.
var Location = mustLoadLocation("Europe/Amsterdam")

// GetToday returns the companies' current date, whatever the host's time zone.
func GetToday(clock Clock) Date { return GetLocalDate(clock.Now()) }

// GetLocalDate returns the date of instant in Location.
func GetLocalDate(instant time.Time) Date { return FromTime(instant.In(Location)) }

func mustLoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return location
}
