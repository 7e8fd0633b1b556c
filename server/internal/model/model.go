// Package model holds the GORM structs of the tables that several services share.
package model

import (
	"encoding/json"

	"github.com/google/uuid"

	"zeemplan/server/internal/contract"
)

// Actor is the signed-in user on whose behalf a service acts.
type Actor struct {
	SessionID uuid.UUID
	UserID    uuid.UUID
	CompanyID uuid.UUID
	Role      contract.Role
	Country   contract.Country
}

// IsAdmin reports whether the actor has the admin role.
func (a Actor) IsAdmin() bool { return a.Role == contract.RoleAdmin }

// MergeFields applies a request body to the same-named fields of target, as a JSON merge patch:
// an absent field is kept and null clears it. It writes through target's existing pointers.
func MergeFields(target, body any) error {
	bodyJSON, err := json.Marshal(body)
	if err != nil {
		return err
	}
	return json.Unmarshal(bodyJSON, target)
}
