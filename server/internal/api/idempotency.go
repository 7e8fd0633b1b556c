package api

import (
	"bytes"
	"context"
	"net/http"
	"regexp"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/database"
)

const idempotencyHeader = "Idempotency-Key"

var idempotencyKeyPattern = regexp.MustCompile(`^[ -~]{1,200}$`)

type idempotencyKey struct {
	CompanyID      uuid.UUID
	UserID         uuid.UUID `gorm:"primaryKey"`
	Key            string    `gorm:"primaryKey"`
	Route          string
	ResponseStatus int
	ResponseBody   []byte
	CreatedAt      time.Time
}

// newIdempotencyMiddleware runs a write that has an Idempotency-Key in one transaction with the
// record of its response. A repeat, even a concurrent one, receives that response. A failed write
// leaves no record, so its key can be used again.
func newIdempotencyMiddleware(db *database.Database) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			request := c.Request()
			key := request.Header.Get(idempotencyHeader)
			if key == "" || request.Method == http.MethodGet || !requiresToken(c) {
				return next(c)
			}
			if !idempotencyKeyPattern.MatchString(key) {
				return apperror.Invalid(idempotencyHeader, "invalid", "must have 1 to 200 printable ASCII characters")
			}
			actor, route := getActor(request.Context()), request.Method+" "+request.URL.EscapedPath()
			record := idempotencyKey{CompanyID: actor.CompanyID, UserID: actor.UserID, Key: key, Route: route}
			err := db.RunInTransaction(request.Context(), func(ctx context.Context, tx *gorm.DB) error {
				result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&record)
				if result.Error != nil {
					return result.Error
				}
				if result.RowsAffected == 0 {
					return tx.Take(&record).Error
				}
				c.SetRequest(request.WithContext(ctx))
				defer c.SetRequest(request)
				if err := captureResponse(c, next, &record); err != nil {
					return err
				}
				return tx.Updates(&record).Error
			})
			if err != nil {
				return err
			}
			if record.Route != route {
				return apperror.Invalid(idempotencyHeader, "duplicate", "was already used for %s", record.Route)
			}
			return c.JSONBlob(record.ResponseStatus, record.ResponseBody)
		}
	}
}

// captureResponse runs handler and keeps its response in record instead of sending it.
func captureResponse(c *echo.Context, handler echo.HandlerFunc, record *idempotencyKey) error {
	response := c.Response()
	buffer := &bufferedResponse{ResponseWriter: response}
	c.SetResponse(buffer)
	defer c.SetResponse(response)
	err := handler(c)
	record.ResponseStatus, record.ResponseBody = buffer.status, buffer.body.Bytes()
	return err
}

type bufferedResponse struct {
	http.ResponseWriter
	status int
	body   bytes.Buffer
}

func (r *bufferedResponse) WriteHeader(status int) { r.status = status }

func (r *bufferedResponse) Write(content []byte) (int, error) { return r.body.Write(content) }
