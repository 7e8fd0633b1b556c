package billing

import (
	"context"
	"log/slog"
	"slices"
	"sync"
	"time"

	"gorm.io/gorm"

	"zeemplan/server/internal/database"
)

const (
	batchNotificationChannel = "invoice_batches"
	// batchChunkSize items share a transaction. It bounds how long the company's number sequence is locked.
	batchChunkSize = 25
	// batchPollInterval bounds how late the items of an instance that died are noticed.
	batchPollInterval = 30 * time.Second
)

// RunBatchWorker processes pending batch items, those from before a restart included, until ctx
// ends. Any number of instances can share a database.
func (s *Service) RunBatchWorker(ctx context.Context) {
	wakeSignal := make(chan struct{}, 1)
	wakeWorker := func() {
		select {
		case wakeSignal <- struct{}{}:
		default:
		}
	}
	var group sync.WaitGroup
	defer group.Wait()
	group.Go(func() {
		s.db.Listen(ctx, database.Listener{Channel: batchNotificationChannel, OnConnect: wakeWorker, OnNotification: func(string) { wakeWorker() }})
	})
	for {
		select {
		case <-ctx.Done():
			return
		case <-wakeSignal:
		case <-time.After(batchPollInterval):
		}
		itemCount, err := s.processNextChunk(ctx)
		if err != nil && ctx.Err() == nil {
			slog.Error("invoice batch worker failed", "error", err)
		}
		if err == nil && itemCount > 0 {
			wakeWorker()
		}
	}
}

// processNextChunk claims pending items of one batch and stores their results in the same
// transaction as their invoices. It returns the number of items claimed.
func (s *Service) processNextChunk(ctx context.Context) (int, error) {
	var items []invoiceBatchItem
	err := s.db.RunInTransaction(ctx, func(ctx context.Context, tx *gorm.DB) error {
		err := tx.Raw(`
			SELECT * FROM invoice_batch_items
			WHERE status = 'pending' AND batch_id = (
				SELECT batch_id FROM invoice_batch_items WHERE status = 'pending' ORDER BY id LIMIT 1 FOR UPDATE SKIP LOCKED)
			ORDER BY id LIMIT ? FOR UPDATE SKIP LOCKED`, batchChunkSize).Scan(&items).Error
		if err != nil || len(items) == 0 {
			return err
		}
		return s.invoiceItemsOrIsolateFailure(ctx, items)
	})
	return len(items), err
}

// invoiceItemsOrIsolateFailure retries a failed chunk item by item, so that one item cannot block the rest.
func (s *Service) invoiceItemsOrIsolateFailure(ctx context.Context, items []invoiceBatchItem) error {
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error { return s.invoiceItems(tx, items) })
	if err == nil || ctx.Err() != nil {
		return err
	}
	if len(items) == 1 {
		slog.Error("invoice batch item failed", "itemId", items[0].ID, "error", err)
		return storeItemResults(s.db.WithContext(ctx), []invoiceBatchItem{rejectItem(items[0], "internal_error")})
	}
	for item := range slices.Chunk(items, 1) {
		if err := s.invoiceItemsOrIsolateFailure(ctx, item); err != nil {
			return err
		}
	}
	return nil
}
