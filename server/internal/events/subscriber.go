package events

import (
	"slices"
	"sync"

	"zeemplan/server/internal/model"
)

// Event is a message from the server to an app.
type Event struct {
	// Type is "ready" once, when the subscription is active, and "changed" afterwards.
	Type         string   `json:"type"`
	Resources    []string `json:"resources,omitempty"`
	OverdueCount int      `json:"overdueCount,omitempty"`
}

// subscriber merges the events that a socket has not sent yet, so a slow client neither blocks the
// hub nor misses a change.
type subscriber struct {
	actor      model.Actor
	wakeSignal chan struct{}
	closeCodes chan int

	mutex        sync.Mutex
	pendingEvent Event
}

func newSubscriber(actor model.Actor) *subscriber {
	return &subscriber{actor: actor, wakeSignal: make(chan struct{}, 1), closeCodes: make(chan int, 1)}
}

func (s *subscriber) addEvent(event Event) {
	if len(event.Resources) == 0 {
		return
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	resources := slices.Concat(s.pendingEvent.Resources, event.Resources)
	slices.Sort(resources)
	s.pendingEvent = Event{Type: "changed", Resources: slices.Compact(resources), OverdueCount: max(s.pendingEvent.OverdueCount, event.OverdueCount)}
	select {
	case s.wakeSignal <- struct{}{}:
	default:
	}
}

func (s *subscriber) takeEvent() Event {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	event := s.pendingEvent
	s.pendingEvent = Event{}
	// A signal that arrived since the caller woke is covered by this event.
	select {
	case <-s.wakeSignal:
	default:
	}
	return event
}

func (s *subscriber) requestClose(code int) {
	select {
	case s.closeCodes <- code:
	default:
	}
}
