// Package calendar provides a date without a time or a time zone, and ISO week arithmetic.
package calendar

import (
	"database/sql/driver"
	"fmt"
	"time"
)

const (
	secondsPerDay = 24 * 60 * 60
	minYear       = 1970
	maxYear       = 2200
)

// Date is a calendar date. It is comparable with == and usable as a map key.
// The zero value means "no date".
type Date struct {
	// dayNumber is 1 on 1970-01-01.
	dayNumber int
}

// NewDate returns the date, normalizing out-of-range months and days as time.Date does.
func NewDate(year int, month time.Month, day int) Date {
	return Date{int(time.Date(year, month, day, 0, 0, 0, 0, time.UTC).Unix()/secondsPerDay) + 1}
}

// FromTime returns the date of instant in its own location.
func FromTime(instant time.Time) Date { return NewDate(instant.Date()) }

// FromISOWeek returns the weekday (1 is Monday) of an ISO week.
func FromISOWeek(year, week, weekday int) Date {
	return NewDate(year, time.January, 4).StartOfWeek().AddDays((week-1)*7 + weekday - 1)
}

// ParseError reports text that is not a supported YYYY-MM-DD date.
type ParseError struct{ Text string }

func (e *ParseError) Error() string {
	return fmt.Sprintf("date must be a valid YYYY-MM-DD between %d and %d, got %q", minYear, maxYear, e.Text)
}

// Parse reads a YYYY-MM-DD date.
func Parse(text string) (Date, error) {
	instant, err := time.Parse(time.DateOnly, text)
	if err != nil || instant.Year() < minYear || instant.Year() > maxYear {
		return Date{}, &ParseError{Text: text}
	}
	return FromTime(instant), nil
}

// MustParse is Parse for constants; it panics on invalid text.
func MustParse(text string) Date {
	date, err := Parse(text)
	if err != nil {
		panic(err)
	}
	return date
}

// Max returns the later date.
func Max(a, b Date) Date { return Date{max(a.dayNumber, b.dayNumber)} }

// Min returns the earlier date.
func Min(a, b Date) Date { return Date{min(a.dayNumber, b.dayNumber)} }

// Time returns midnight UTC on the date.
func (d Date) Time() time.Time { return time.Unix(int64(d.dayNumber-1)*secondsPerDay, 0).UTC() }

func (d Date) String() string { return d.Time().Format(time.DateOnly) }

// IsZero reports whether d is the zero value.
func (d Date) IsZero() bool { return d.dayNumber == 0 }

// Before reports whether d is earlier than other.
func (d Date) Before(other Date) bool { return d.dayNumber < other.dayNumber }

// After reports whether d is later than other.
func (d Date) After(other Date) bool { return d.dayNumber > other.dayNumber }

// DaysSince returns the signed number of days from other to d. It also serves as a comparator.
func (d Date) DaysSince(other Date) int { return d.dayNumber - other.dayNumber }

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date { return Date{d.dayNumber + dayCount} }

// AddMonths returns the same day monthCount months later, overflowing as time.AddDate does.
func (d Date) AddMonths(monthCount int) Date { return FromTime(d.Time().AddDate(0, monthCount, 0)) }

// Weekday returns the ISO weekday: 1 is Monday and 7 is Sunday.
func (d Date) Weekday() int { return (int(d.Time().Weekday())+6)%7 + 1 }

// ISOWeek returns the ISO year and week number.
func (d Date) ISOWeek() (year, week int) { return d.Time().ISOWeek() }

// StartOfWeek returns the Monday of the date's ISO week.
func (d Date) StartOfWeek() Date { return d.AddDays(1 - d.Weekday()) }

// StartOfMonth returns the first day of the date's month.
func (d Date) StartOfMonth() Date { return d.AddDays(1 - d.Time().Day()) }

// NextWeekday returns the first date on or after d that falls on weekday.
func (d Date) NextWeekday(weekday int) Date { return d.AddDays((weekday - d.Weekday() + 7) % 7) }

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) { return []byte(d.String()), nil }

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) error { return d.Bind(string(text)) }

// Bind implements the query parameter binder of the oapi-codegen runtime.
func (d *Date) Bind(text string) (err error) {
	*d, err = Parse(text)
	return err
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) { return d.String(), nil }

// Scan implements sql.Scanner.
func (d *Date) Scan(value any) error {
	instant, ok := value.(time.Time)
	if !ok {
		return fmt.Errorf("scan date: expected time.Time, got %T", value)
	}
	*d = FromTime(instant)
	return nil
}

// GormDataType tells GORM the column type.
func (Date) GormDataType() string { return "date" }
