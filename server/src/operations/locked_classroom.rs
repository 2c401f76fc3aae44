//! The classes that a request's operations name.
//!
//! Nearly every request changes its classes. So the statement that locks a class also increments its
//! `version`, which saves a round trip, and the rare class that stays unchanged gets its `version` back.

use std::{
    collections::{HashMap, HashSet},
    sync::Arc,
};

use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    classrooms::Role,
    events::{AwardTotals, Event},
    limits::RESTORE_PERIOD_DAYS,
};

pub struct LockedClassroom {
    /// The acting teacher's.
    pub role: Role,
    pub member_ids: Vec<Uuid>,
    pub is_deleted: bool,
    /// Already incremented.
    pub version: i64,
    /// How many operations changed the class.
    pub change_count: usize,
    /// Spares the class's displays a query, if that award was its only change.
    pub last_award_totals: Option<AwardTotals>,
}

/// Locks those of `class_ids` that the teacher belongs to, or all of the teacher's classes for `None`.
/// Restorable classes are included. Call `finalize_changes` before the commit.
pub async fn lock_classrooms(
    connection: &mut PgConnection,
    teacher_id: Uuid,
    class_ids: Option<&[Uuid]>,
) -> sqlx::Result<HashMap<Uuid, LockedClassroom>> {
    let rows = sqlx::query!(
        r#"WITH locked AS (
               SELECT id, role FROM memberships JOIN classrooms ON id = class_id
               WHERE teacher_id = $1 AND ($2::uuid[] IS NULL OR class_id = ANY($2))
                   AND (deleted_at IS NULL OR deleted_at > now() - make_interval(days => $3))
               ORDER BY id FOR NO KEY UPDATE OF classrooms
           )
           UPDATE classrooms SET version = version + 1 FROM locked WHERE classrooms.id = locked.id
           RETURNING locked.id, version, role AS "role: Role", deleted_at IS NOT NULL AS "is_deleted!",
               array(SELECT teacher_id FROM memberships WHERE class_id = locked.id) AS "member_ids!""#,
        teacher_id,
        class_ids,
        RESTORE_PERIOD_DAYS,
    )
    .fetch_all(connection)
    .await?;
    let classrooms = rows.into_iter().map(|row| {
        (
            row.id,
            LockedClassroom {
                role: row.role,
                member_ids: row.member_ids,
                is_deleted: row.is_deleted,
                version: row.version,
                change_count: 0,
                last_award_totals: None,
            },
        )
    });
    Ok(classrooms.collect())
}

/// Restores the `version` of each unchanged class. Returns the events to publish after the commit.
pub async fn finalize_changes(
    connection: &mut PgConnection,
    classrooms: HashMap<Uuid, LockedClassroom>,
) -> sqlx::Result<Vec<Event>> {
    let mut events = Vec::new();
    let mut notified_teacher_ids = HashSet::new();
    let mut unchanged_class_ids = Vec::new();
    for (class_id, classroom) in classrooms {
        if classroom.change_count > 0 {
            let totals = classroom.last_award_totals.filter(|_| classroom.change_count == 1);
            events.push(Event::ClassroomChanged(class_id, totals.map(Arc::new)));
            notified_teacher_ids.extend(classroom.member_ids);
        } else {
            unchanged_class_ids.push(class_id);
        }
    }
    if !unchanged_class_ids.is_empty() {
        sqlx::query!("UPDATE classrooms SET version = version - 1 WHERE id = ANY($1)", &unchanged_class_ids)
            .execute(connection)
            .await?;
    }
    events.extend(notified_teacher_ids.into_iter().map(Event::SyncRequired));
    Ok(events)
}
