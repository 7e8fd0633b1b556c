// Package fakes holds the stand-ins that the dev entry and the tests pass to the server.
package fakes

import (
	"sync/atomic"
	"time"
)

// Clock follows the real time until it is set, and then stands still.
type Clock struct {
	fixedTime atomic.Pointer[time.Time]
}

// Now returns the fixed time, or else the real time.
func (c *Clock) Now() time.Time {
	if fixedTime := c.fixedTime.Load(); fixedTime != nil {
		return *fixedTime
	}
	return time.Now()
}

// Set fixes the time; nil returns to the real time.
func (c *Clock) Set(fixedTime *time.Time) { c.fixedTime.Store(fixedTime) }
