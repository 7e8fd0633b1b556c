package outbox

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/config"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/mail"
	"zeemplan/server/internal/sms"
)

const (
	// workerCount deliveries run at once, so a slow recipient does not hold up the rest.
	workerCount = 8
	// retryPollInterval bounds how late a retry or an expired lease is noticed.
	retryPollInterval = 15 * time.Second
	drainPollInterval = 20 * time.Millisecond
)

// Options configure a Dispatcher.
type Options struct {
	MailSender mail.Sender
	// SmsSender is nil when SMS is not configured.
	SmsSender sms.SmsSender
	Settings  config.Messages
	// OnSent runs in the transaction that records a message as sent, before its row is locked.
	OnSent func(tx *gorm.DB, messageID uuid.UUID) error
}

// Dispatcher delivers the stored messages. Any number of instances can share a database.
type Dispatcher struct {
	db         *database.Database
	clock      calendar.Clock
	options    Options
	wakeSignal chan struct{}
}

// NewDispatcher returns a Dispatcher.
func NewDispatcher(db *database.Database, clock calendar.Clock, options Options) *Dispatcher {
	return &Dispatcher{db: db, clock: clock, options: options, wakeSignal: make(chan struct{}, 1)}
}

// IsSMSConfigured reports whether text messages can be delivered.
func (d *Dispatcher) IsSMSConfigured() bool { return d.options.SmsSender != nil }

// Run delivers messages as they are enqueued. It returns when ctx has ended and the deliveries in
// progress have finished.
func (d *Dispatcher) Run(ctx context.Context) {
	var group sync.WaitGroup
	for range workerCount {
		group.Go(func() { d.runWorker(ctx) })
	}
	d.db.Listen(ctx, database.Listener{
		Channel:        notificationChannel,
		OnConnect:      d.wakeWorker,
		OnNotification: func(string) { d.wakeWorker() },
	})
	group.Wait()
}

// Drain attempts every due message and waits for the attempts that other workers started.
func (d *Dispatcher) Drain(ctx context.Context) error {
	for {
		var group errgroup.Group
		for range workerCount {
			group.Go(func() error { return d.deliverDueMessages(ctx) })
		}
		if err := group.Wait(); err != nil {
			return err
		}
		var dueCount int64
		err := d.db.WithContext(ctx).Model(&messageRow{}).
			Where("status = 'queued' AND next_attempt_at <= ?", d.clock.Now()).Count(&dueCount).Error
		if err != nil || dueCount == 0 {
			return err
		}
		time.Sleep(drainPollInterval)
	}
}

func (d *Dispatcher) runWorker(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-d.wakeSignal:
		case <-time.After(retryPollInterval):
		}
		if err := d.deliverDueMessages(ctx); err != nil && ctx.Err() == nil {
			slog.Error("outbox worker failed", "error", err)
		}
	}
}

func (d *Dispatcher) wakeWorker() {
	select {
	case d.wakeSignal <- struct{}{}:
	default:
	}
}

func (d *Dispatcher) deliverDueMessages(ctx context.Context) error {
	for ctx.Err() == nil {
		// A shutdown must not abandon a leased message.
		deliveryContext := context.WithoutCancel(ctx)
		message, isFound, err := d.leaseMessage(deliveryContext)
		if err != nil || !isFound {
			return err
		}
		d.wakeWorker()
		if err := d.deliverMessage(deliveryContext, message); err != nil {
			return err
		}
	}
	return ctx.Err()
}
