package planning

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
)

// StopRelationWork removes a relation's unfinished work from today onward, without a message to
// the customer and without tombstones, so that ResumeRelationWork can generate it again.
func StopRelationWork(tx *gorm.DB, relationID uuid.UUID, today calendar.Date) error {
	if _, err := lockRelationSeries(tx, relationID); err != nil {
		return err
	}
	return deleteAssignments(tx, false, "relation_id = ? AND date >= ? AND status IN ?", relationID, today, model.UnfinishedStatuses)
}

// ResumeRelationWork generates a relation's series from today. Store the relation as active first.
func ResumeRelationWork(tx *gorm.DB, relationID uuid.UUID, today calendar.Date) error {
	batch, err := lockRelationSeries(tx, relationID)
	if err != nil {
		return err
	}
	for index := range batch {
		batch[index].GeneratedThrough = today.AddDays(-1)
	}
	return generateToHorizon(tx, batch, today)
}

func lockRelationSeries(tx *gorm.DB, relationID uuid.UUID) ([]model.Series, error) {
	return database.FindAll[model.Series](joinSeriesObjects(tx).Clauses(database.ForUpdate).
		Where("objects.relation_id = ?", relationID).Order("series.id"))
}
