package planning

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
)

// UpdateAssignment applies patch to one occurrence.
func (s *Service) UpdateAssignment(ctx context.Context, actor model.Actor, id uuid.UUID, patch contract.AssignmentPatch) (contract.Assignment, error) {
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		assignment, err := database.FindOne[model.Assignment](
			filterVisibleAssignments(tx, actor).Clauses(database.ForUpdate).Where("id = ?", id), "assignment")
		if err != nil {
			return err
		}
		if err := s.applyProgress(tx, &assignment, patch); err != nil {
			return err
		}
		return database.UpdateAll(tx, &assignment)
	})
	if err != nil {
		return contract.Assignment{}, err
	}
	return s.GetAssignment(ctx, actor, id)
}
