package events

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"zeemplan/server/internal/apperror"
)

// CloseUnauthorized is the close code for an access token that is missing, invalid or revoked.
const CloseUnauthorized = 4401

const (
	maxMessageByteCount   = 4096
	authenticationTimeout = 10 * time.Second
	writeTimeout          = 10 * time.Second
	pingInterval          = 25 * time.Second
	pongTimeout           = 2*pingInterval + writeTimeout
	// batchDelay gathers the notifications of a burst of writes into one event.
	batchDelay = 200 * time.Millisecond
)

// Any origin may connect: a socket is authorized by its first message and never by a cookie.
var upgrader = websocket.Upgrader{CheckOrigin: func(*http.Request) bool { return true }}

// ServeHTTP serves one WebSocket, whose first message must be {"accessToken": "..."}.
func (h *Hub) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		// Upgrade has written the error response.
		return
	}
	closeCode := h.serveSocket(request.Context(), connection)
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(writeTimeout))
	_ = connection.Close()
}

// serveSocket returns the code with which to close connection.
func (h *Hub) serveSocket(ctx context.Context, connection *websocket.Conn) int {
	connection.SetReadLimit(maxMessageByteCount)
	_ = connection.SetReadDeadline(time.Now().Add(authenticationTimeout))
	var credentials struct{ AccessToken string }
	if connection.ReadJSON(&credentials) != nil {
		return CloseUnauthorized
	}
	select {
	case <-h.listening:
	case <-h.stopped:
		return websocket.CloseGoingAway
	}
	actor, err := h.authenticate(ctx, credentials.AccessToken)
	if err != nil {
		return getAuthenticationCloseCode(err)
	}
	recipient := h.addSubscriber(actor)
	defer h.removeSubscriber(recipient)
	// A revocation between the first check and the subscription was not delivered.
	if _, err := h.authenticate(ctx, credentials.AccessToken); err != nil {
		return getAuthenticationCloseCode(err)
	}
	return h.writeEvents(connection, recipient)
}

func getAuthenticationCloseCode(err error) int {
	if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return CloseUnauthorized
	}
	return websocket.CloseInternalServerErr
}

func (h *Hub) writeEvents(connection *websocket.Conn, recipient *subscriber) int {
	go func() {
		readUntilClosed(connection)
		recipient.requestClose(websocket.CloseNormalClosure)
	}()
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	var batchEnd <-chan time.Time
	err := writeEvent(connection, Event{Type: "ready"})
	for err == nil {
		select {
		case <-h.stopped:
			return websocket.CloseGoingAway
		case closeCode := <-recipient.closeCodes:
			return closeCode
		case <-pingTicker.C:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case <-recipient.wakeSignal:
			if batchEnd == nil {
				batchEnd = time.After(batchDelay)
			}
		case <-batchEnd:
			batchEnd = nil
			err = writeEvent(connection, recipient.takeEvent())
		}
	}
	return websocket.CloseGoingAway
}

func writeEvent(connection *websocket.Conn, event Event) error {
	_ = connection.SetWriteDeadline(time.Now().Add(writeTimeout))
	return connection.WriteJSON(event)
}

// readUntilClosed processes pongs and returns when the client has left or stopped answering.
func readUntilClosed(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = connection.NextReader()
	}
}
