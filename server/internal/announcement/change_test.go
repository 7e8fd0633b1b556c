package announcement_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/internal/contract"
)

func TestChangeBeforeTheAnnouncement_AnnouncesOnlyTheNewDate(t *testing.T) {
	f := newFixture(t)
	deleted, moved := f.planVisit(nil), f.planVisit(nil)
	f.server.SetToday("2027-03-12")
	f.deleteAssignment(deleted, true)
	f.moveAssignment(moved, "2027-03-23", true)

	assert.Empty(t, f.runJobOn(dueDate))
	messages := f.runJobOn("2027-03-21")

	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Body, "Op dinsdag 23 maart 2027 (week 12)")
}

func TestMove_SendsOneMovedMessage(t *testing.T) {
	for date, expectedText := range map[string]string{"2027-06-01": "dinsdag 1 juni 2027", dueDate: "zondag 14 maart 2027"} {
		t.Run(date, func(t *testing.T) {
			f := newFixture(t)
			f.moveAssignment(f.announceVisit(), date, true)

			messages := append(f.runJob(), f.runJob()...)

			require.Len(t, messages, 1)
			assert.Equal(t, "Onze afspraak is verplaatst naar "+expectedText, messages[0].Subject)
		})
	}
}

func TestMove_SendsNothingAfterAnOptOut(t *testing.T) {
	f := newFixture(t)

	f.moveAssignment(f.announceVisit(), "2027-03-15", false)

	assert.Empty(t, f.runJob())
}

func TestMove_SendsNothingWhenUndoneBeforeTheRun(t *testing.T) {
	f := newFixture(t)
	assignment := f.announceVisit()
	f.moveAssignment(assignment, "2027-03-23", true)

	f.moveAssignment(assignment, visitDate, true)

	assert.Empty(t, f.runJob())
}

func TestMove_CorrectsAMoveBack(t *testing.T) {
	f := newFixture(t)
	assignment := f.announceVisit()
	f.moveAssignment(assignment, "2027-03-23", true)
	f.runJob()

	f.moveAssignment(assignment, visitDate, true)

	messages := f.runJob()
	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Subject, "verplaatst naar dinsdag 16 maart")
}

func TestDelete_SendsOneCancelledMessage(t *testing.T) {
	f := newFixture(t)
	f.deleteAssignment(f.announceVisit(), true)

	messages := append(f.runJobOn(visitDate), f.runJob()...)

	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Body, "dinsdag 16 maart 2027 voor Woning gaat niet door")
}

func TestDelete_SendsNothingAfterAnOptOut(t *testing.T) {
	f := newFixture(t)

	f.deleteAssignment(f.announceVisit(), false)

	assert.Empty(t, f.runJob())
}

func TestDeleteRelation_SendsNothing(t *testing.T) {
	f := newFixture(t)

	f.executeSQL("DELETE FROM relations WHERE id = ?", f.announceVisit().RelationID)

	assert.Empty(t, f.runJob())
}

func TestChange_CancelsAnUnsentMessage(t *testing.T) {
	for name, change := range map[string]func(fixture, contract.Assignment){
		"done":   func(f fixture, assignment contract.Assignment) { f.setStatus(assignment, "done") },
		"skip":   func(f fixture, assignment contract.Assignment) { f.setStatus(assignment, "skipped") },
		"move":   func(f fixture, assignment contract.Assignment) { f.moveAssignment(assignment, "2027-06-01", true) },
		"delete": func(f fixture, assignment contract.Assignment) { f.deleteAssignment(assignment, true) },
		"delete relation": func(f fixture, assignment contract.Assignment) {
			f.executeSQL("DELETE FROM relations WHERE id = ?", assignment.RelationID)
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			assignment := f.planVisit(nil)
			f.server.Inbox.FailChannel("email")
			f.runJobOn(dueDate)
			f.server.Inbox.SetInterceptor(nil)

			change(f, assignment)

			f.server.AdvanceClock(time.Hour)
			assert.Empty(t, f.runJob())
		})
	}
}

func TestUndoDone_RestoresAnnounced(t *testing.T) {
	f := newFixture(t)
	assignment := f.announceVisit()
	f.server.SetToday(visitDate)
	f.setStatus(assignment, "done")

	f.setStatus(assignment, "planned")

	assert.Equal(t, contract.AssignmentStatusAnnounced, f.reloadAssignment(assignment).Status)
}
