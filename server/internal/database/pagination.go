package database

import (
	"encoding/base64"
	"encoding/json"
	"strconv"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zeemplan/server/internal/apperror"
)

// DecodeCursor returns the sort key that FindPage encoded in cursor.
func DecodeCursor[Key any](cursor string) (Key, error) {
	var key Key
	keyJSON, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(keyJSON, &key) != nil {
		return key, apperror.Invalid("cursor", "invalid", "must be the nextCursor of a previous page")
	}
	return key, nil
}

// buildLiteralLimit writes the limit into the statement's text. With a parameter, PostgreSQL plans
// a page anew for each request, which takes longer than reading it.
func buildLiteralLimit(limitClause clause.Clause, builder clause.Builder) {
	limit, isLimit := limitClause.Expression.(clause.Limit)
	if !isLimit || limit.Limit == nil || *limit.Limit < 0 || limit.Offset > 0 {
		limitClause.Build(builder)
		return
	}
	_, _ = builder.WriteString("LIMIT " + strconv.Itoa(*limit.Limit))
}

// FindPage returns at most limit rows and, when more exist, a cursor that encodes the sort key of
// the last one.
func FindPage[Row, Key any](query *gorm.DB, limit int, getKey func(Row) Key) ([]Row, *string, error) {
	rows, err := FindAll[Row](query.Limit(limit + 1))
	if err != nil {
		return nil, nil, err
	}
	return CutPage(rows, limit, getKey)
}

// CutPage is FindPage for the rows of a query whose limit was limit + 1.
func CutPage[Row, Key any](rows []Row, limit int, getKey func(Row) Key) ([]Row, *string, error) {
	if len(rows) <= limit {
		return rows, nil, nil
	}
	keyJSON, err := json.Marshal(getKey(rows[limit-1]))
	return rows[:limit], new(base64.RawURLEncoding.EncodeToString(keyJSON)), err
}
