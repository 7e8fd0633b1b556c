package database

import (
	"context"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
)

const reconnectDelay = time.Second

// Notify sends payload to the listeners of channel when tx commits.
func Notify(tx *gorm.DB, channel, payload string) error {
	return tx.Exec("SELECT pg_notify(?, ?)", channel, payload).Error
}

// Listener receives the notifications of one channel.
type Listener struct {
	Channel string
	// OnConnect runs after each connection, when earlier notifications may have been missed.
	OnConnect      func()
	OnNotification func(payload string)
}

// Listen feeds listener from a dedicated connection, reconnecting until ctx ends.
func (d *Database) Listen(ctx context.Context, listener Listener) {
	for {
		err := d.listenUntilError(ctx, listener)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
			slog.Warn("listener reconnecting", "channel", listener.Channel, "error", err)
		}
	}
}

func (d *Database) listenUntilError(ctx context.Context, listener Listener) error {
	connection, err := pgx.Connect(ctx, d.url)
	if err != nil {
		return err
	}
	defer func() { _ = connection.Close(context.WithoutCancel(ctx)) }()
	if _, err := connection.Exec(ctx, "LISTEN "+pgx.Identifier{listener.Channel}.Sanitize()); err != nil {
		return err
	}
	listener.OnConnect()
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		listener.OnNotification(notification.Payload)
	}
}
