use sqlx::PgConnection;
use uuid::Uuid;

use super::snapshot_types::{Absence, Behaviour, ClassroomSnapshot, Goal, Group, Member, Reward, Student, ToolList};
use crate::history::{HistoryFilter, get_batches, get_redemptions};

const RECENT_ENTRY_COUNT: i64 = 25;

pub async fn get_snapshot(connection: &mut PgConnection, class_id: Uuid) -> sqlx::Result<ClassroomSnapshot> {
    let classroom =
        sqlx::query!("SELECT version, name, display_token, display_opacity FROM classrooms WHERE id = $1", class_id)
            .fetch_one(&mut *connection)
            .await?;
    let recent_entries = HistoryFilter { class_id, student_id: None, before: None, limit: RECENT_ENTRY_COUNT };
    Ok(ClassroomSnapshot {
        id: class_id,
        version: classroom.version,
        name: classroom.name,
        display_token: classroom.display_token,
        display_opacity: classroom.display_opacity,
        groups: get_groups(connection, class_id).await?,
        behaviours: get_behaviours(connection, class_id).await?,
        rewards: get_rewards(connection, class_id).await?,
        tool_lists: get_tool_lists(connection, class_id).await?,
        goal: get_goal(connection, class_id).await?,
        members: get_members(connection, class_id).await?,
        students: get_students(connection, class_id).await?,
        absences: get_absences(connection, class_id).await?,
        recent_batches: get_batches(connection, &recent_entries).await?,
        recent_redemptions: get_redemptions(connection, &recent_entries).await?,
    })
}

async fn get_groups(connection: &mut PgConnection, class_id: Uuid) -> sqlx::Result<Vec<Group>> {
    sqlx::query_as!(
        Group,
        r#"SELECT id, name, colour AS "colour: _" FROM groups WHERE class_id = $1 ORDER BY creation_order"#,
        class_id,
    )
    .fetch_all(connection)
    .await
}

async fn get_behaviours(connection: &mut PgConnection, class_id: Uuid) -> sqlx::Result<Vec<Behaviour>> {
    sqlx::query_as!(
        Behaviour,
        "SELECT id, name, points, icon, archived, sort_order FROM behaviours WHERE class_id = $1 ORDER BY sort_order",
        class_id,
    )
    .fetch_all(connection)
    .await
}

async fn get_rewards(connection: &mut PgConnection, class_id: Uuid) -> sqlx::Result<Vec<Reward>> {
    sqlx::query_as!(
        Reward,
        "SELECT id, name, cost, icon, archived FROM rewards WHERE class_id = $1 ORDER BY creation_order",
        class_id,
    )
    .fetch_all(connection)
    .await
}

async fn get_tool_lists(connection: &mut PgConnection, class_id: Uuid) -> sqlx::Result<Vec<ToolList>> {
    sqlx::query_as!(
        ToolList,
        r#"SELECT kind AS "kind: _", items FROM tool_lists WHERE class_id = $1 ORDER BY kind"#,
        class_id,
    )
    .fetch_all(connection)
    .await
}

async fn get_goal(connection: &mut PgConnection, class_id: Uuid) -> sqlx::Result<Option<Goal>> {
    sqlx::query_as!(
        Goal,
        "SELECT name, target_points, started_at, progress_points FROM goals WHERE class_id = $1",
        class_id,
    )
    .fetch_optional(connection)
    .await
}

async fn get_members(connection: &mut PgConnection, class_id: Uuid) -> sqlx::Result<Vec<Member>> {
    sqlx::query_as!(
        Member,
        r#"SELECT teacher_id, display_name, role AS "role: _" FROM memberships JOIN teachers ON id = teacher_id
           WHERE class_id = $1 ORDER BY role, joined_at, teacher_id"#,
        class_id,
    )
    .fetch_all(connection)
    .await
}

async fn get_students(connection: &mut PgConnection, class_id: Uuid) -> sqlx::Result<Vec<Student>> {
    sqlx::query_as!(
        Student,
        r#"SELECT id, nickname, avatar_id, group_id, sort_order, archived_at IS NOT NULL AS "archived!",
               earned_points, spent_points, last_individual_award_at
           FROM students WHERE class_id = $1 ORDER BY sort_order"#,
        class_id,
    )
    .fetch_all(connection)
    .await
}

async fn get_absences(connection: &mut PgConnection, class_id: Uuid) -> sqlx::Result<Vec<Absence>> {
    sqlx::query_as!(
        Absence,
        "SELECT student_id, local_date FROM absences WHERE class_id = $1 ORDER BY local_date, student_id",
        class_id,
    )
    .fetch_all(connection)
    .await
}
