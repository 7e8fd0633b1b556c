package events

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
)

// Authenticator returns the user of an access token.
type Authenticator func(ctx context.Context, accessToken string) (model.Actor, error)

// Hub passes the database's notifications to the sockets of one instance.
type Hub struct {
	db           *database.Database
	authenticate Authenticator
	// listening is closed at the first LISTEN, and stopped when Run ends.
	listening, stopped chan struct{}

	mutex                sync.Mutex
	subscribersByCompany map[uuid.UUID]map[*subscriber]bool
}

// NewHub returns a hub. Its sockets become ready once Run has been called.
func NewHub(db *database.Database, authenticate Authenticator) *Hub {
	return &Hub{
		db:                   db,
		authenticate:         authenticate,
		listening:            make(chan struct{}),
		stopped:              make(chan struct{}),
		subscribersByCompany: map[uuid.UUID]map[*subscriber]bool{},
	}
}

// Run delivers changes until ctx ends, which closes every socket.
func (h *Hub) Run(ctx context.Context) {
	defer close(h.stopped)
	markListening := sync.OnceFunc(func() { close(h.listening) })
	h.db.Listen(ctx, database.Listener{
		Channel: notificationChannel,
		OnConnect: func() {
			// Changes and revocations may have been missed; a client that reconnects is
			// authenticated again and refetches.
			h.closeSubscribers()
			markListening()
		},
		OnNotification: h.deliverChange,
	})
}

func (h *Hub) deliverChange(payload string) {
	var notified change
	if err := json.Unmarshal([]byte(payload), &notified); err != nil {
		slog.Error("malformed change notification", "error", err)
		return
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for recipient := range h.subscribersByCompany[notified.CompanyID] {
		if notified.revokesAccess(recipient.actor) {
			recipient.requestClose(CloseUnauthorized)
		} else {
			recipient.addEvent(notified.buildEvent(recipient.actor))
		}
	}
}

func (h *Hub) closeSubscribers() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscribers := range h.subscribersByCompany {
		for recipient := range subscribers {
			recipient.requestClose(websocket.CloseServiceRestart)
		}
	}
}

func (h *Hub) addSubscriber(actor model.Actor) *subscriber {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.subscribersByCompany[actor.CompanyID] == nil {
		h.subscribersByCompany[actor.CompanyID] = map[*subscriber]bool{}
	}
	added := newSubscriber(actor)
	h.subscribersByCompany[actor.CompanyID][added] = true
	return added
}

func (h *Hub) removeSubscriber(removed *subscriber) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	subscribers := h.subscribersByCompany[removed.actor.CompanyID]
	delete(subscribers, removed)
	if len(subscribers) == 0 {
		delete(h.subscribersByCompany, removed.actor.CompanyID)
	}
}
